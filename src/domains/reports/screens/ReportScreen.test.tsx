import { buildContent, buildStep } from "@dev/testing/builders";
import { renderApp } from "@dev/testing/renderApp";
import { pushCompletedRun } from "@dev/testing/runs";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { setUpTestServer } from "@dev/testing/testServer";
import { createTestServices } from "@dev/testing/testServices";
import { act, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";

const server = setUpTestServer();

async function showRun(id: string, score: string) {
  await act(async () => router.setParams({ id }));
  await screen.findByLabelText(`Score: ${score}`);
}

test("a correction is not carried over to another run", async () => {
  const organisation = await TestOrganisation.create(server.url);
  const { admin, site } = organisation;
  const step = buildStep({ prompt: "Doors close" });
  const version = await organisation.publishTemplate(buildContent([step]));
  const target = { siteId: site.id, templateVersionId: version.id };
  const passedRun = (await pushCompletedRun(admin, target, [{ step, value: "pass" }])).summary;
  const failedRun = (await pushCompletedRun(admin, target, [{ step, value: "fail", note: "Ajar" }]))
    .summary;
  await renderApp(createTestServices(server.url), `/runs/${passedRun.id}/report`, admin.session);
  await screen.findByLabelText("Score: 100.0");
  await showRun(failedRun.id, "0.0");
  await userEvent.press(await screen.findByRole("button", { name: "Correct Doors close" }));
  await screen.findByText("Correct an answer");

  await showRun(passedRun.id, "100.0");

  expect(screen.queryByText("Correct an answer")).toBeNull();
});
