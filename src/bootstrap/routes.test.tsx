import { resolveScreenPath, SCREEN_GROUPS } from "@dev/showcase/screens";
import { createShowcase, type Showcase } from "@dev/showcase/showcase";
import { renderApp } from "@dev/testing/renderApp";
import { routeContext } from "@dev/testing/routeContext";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { setUpTestServer } from "@dev/testing/testServer";
import { createTestServices } from "@dev/testing/testServices";
import { screen, waitFor } from "@testing-library/react-native";

const SCREENS = Object.values(SCREEN_GROUPS).flat();
const server = setUpTestServer();
let showcase: Showcase;

beforeAll(async () => {
  showcase = await createShowcase(await TestOrganisation.create(server.url));
});

test("the screen list has every route", () => {
  const routePaths = routeContext
    .keys()
    .filter((key) => !/_layout|\+/.test(key))
    .map((key) => key.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/");

  const listedPaths = SCREENS.map(({ path }) => path.replace(/\?.*/, "").replace(/{\w+}/, "[id]"));

  expect(listedPaths).toEqual(expect.arrayContaining(routePaths));
});

test.each(SCREENS)("$name renders without a warning", async (entry) => {
  const consoleSpies = [
    jest.spyOn(console, "warn").mockClear(),
    jest.spyOn(console, "error").mockClear(),
  ];
  const session = entry.viewer && showcase.sessions[entry.viewer];

  await renderApp(createTestServices(server.url), resolveScreenPath(entry, showcase), session);
  await waitFor(() => expect(screen.queryAllByLabelText("Loading")).toHaveLength(0));

  expect(screen.queryByText(/Couldn't load|No access/)).toBeNull();
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
