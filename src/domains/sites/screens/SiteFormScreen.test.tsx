import { renderApp } from "@dev/testing/renderApp";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { setUpTestServer } from "@dev/testing/testServer";
import { createTestServices } from "@dev/testing/testServices";
import { screen, userEvent } from "@testing-library/react-native";

const server = setUpTestServer();

test("shows a taken code at its field and keeps what was typed", async () => {
  const { admin, site } = await TestOrganisation.create(server.url);
  await renderApp(createTestServices(server.url), "/admin/sites/new", admin.session);

  await userEvent.paste(screen.getByLabelText("Name"), "Mill Lane");
  await userEvent.paste(screen.getByLabelText("Code"), site.code);
  await userEvent.press(screen.getByRole("button", { name: "Save site" }));

  expect(await screen.findByText("Another site already has this code")).toBeVisible();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Mill Lane");
});
