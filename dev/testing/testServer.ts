import { setServerTime } from "./devRoutes";
import { type ServerProcess, startDevServer } from "./serverProcess";

/** A Monday morning in London, so that tests do not depend on when they run. */
export const TEST_START_TIME = new Date("2027-01-11T08:00:00Z");

/** Runs the real API for the tests of one Jest file. `url` is set once they start. */
export function setUpTestServer(): { url: string } {
  const handle = { url: "" };
  let server: ServerProcess | undefined;
  beforeAll(async () => {
    server = await startDevServer();
    handle.url = server.url;
  });
  beforeEach(() => setServerTime(handle.url, TEST_START_TIME));
  afterAll(() => server?.stopServer());
  return handle;
}
