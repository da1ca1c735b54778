import { renderApp } from "@dev/testing/renderApp";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { setUpTestServer } from "@dev/testing/testServer";
import { createTestServices } from "@dev/testing/testServices";
import { screen, userEvent } from "@testing-library/react-native";

import { STORAGE_ERROR_MESSAGE } from "@/components";

const server = setUpTestServer();

test("a report that cannot be stored stays in the form, ready to send again", async () => {
  const { admin } = await TestOrganisation.create(server.url);
  const services = createTestServices(server.url);
  await renderApp(services, "/issues/new", admin.session);
  await userEvent.paste(await screen.findByLabelText("Title"), "Roof leaks");
  jest.spyOn(services.storage, "multiSet").mockRejectedValue(new Error("disk is full"));

  await userEvent.press(screen.getByRole("button", { name: "Send report" }));

  expect(await screen.findByText(STORAGE_ERROR_MESSAGE)).toBeVisible();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Roof leaks");
  expect(screen.getByRole("button", { name: "Send report" })).toBeEnabled();
});
