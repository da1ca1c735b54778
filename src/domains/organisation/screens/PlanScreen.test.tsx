import { renderApp } from "@dev/testing/renderApp";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { setUpTestServer } from "@dev/testing/testServer";
import { createTestServices } from "@dev/testing/testServices";
import { screen } from "@testing-library/react-native";

import { storelessBilling } from "@/services/billing";

const server = setUpTestServer();

test("shows no purchase control with a release's billing service", async () => {
  const { admin } = await TestOrganisation.create(server.url);
  const services = createTestServices(server.url, { billing: storelessBilling });

  await renderApp(services, "/admin/plan", admin.session);

  expect(await screen.findByText("No subscription")).toBeVisible();
  expect(screen.queryByRole("button", { name: /Choose|Restore/ })).toBeNull();
});
