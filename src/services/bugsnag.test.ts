import Bugsnag from "@bugsnag/expo";
import { AxiosError, AxiosHeaders } from "axios";

import { startBugsnag } from "./bugsnag";
import { type CrashReportService, disabledCrashReports } from "./crashReports";

jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock")
);

const API_KEY = "0123456789abcdef0123456789abcdef";
const EMAIL = "alex.morgan@example.com";
const TOKEN = "secret-access-token";
const NOTE = "Mouse droppings behind the freezer";
const PRIVATE_TEXT_PATTERN = /alex\.morgan|secret-access-token|droppings/;

const fetchMock = jest.fn();
let crashReports: CrashReportService;

beforeAll(() => {
  globalThis.fetch = fetchMock;
  crashReports = startBugsnag(API_KEY);
});

/** Reports `error`, and resolves with the body of the request that Bugsnag makes. */
function capturePayload(error: Error): Promise<string> {
  return new Promise((resolve) => {
    fetchMock.mockImplementationOnce(async (_url, { body }) => {
      resolve(body);
      return { ok: true, text: async () => "" };
    });
    crashReports.reportError(error);
  });
}

test("reports an error's class and stack", async () => {
  const payload = await capturePayload(new RangeError("index is out of range"));

  const [exception] = JSON.parse(payload).events[0].exceptions;
  expect(exception.errorClass).toBe("RangeError");
  expect(exception.stacktrace[0].file).toContain("bugsnag.test.ts");
});

test("reports only the status of a failed request", async () => {
  const config = {
    url: `/members?search=${EMAIL}`,
    headers: new AxiosHeaders({ Authorization: `Bearer ${TOKEN}` }),
    data: { note: NOTE },
  };
  const response = { status: 500, statusText: "", headers: {}, config, data: { detail: NOTE } };

  const payload = await capturePayload(
    new AxiosError(NOTE, "ERR_BAD_RESPONSE", config, {}, response)
  );

  expect(payload).toContain("HTTP 500");
  expect(payload).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test.each([
  ["the message", new Error(`${NOTE} ${EMAIL} ${TOKEN}`)],
  ["a message line that resembles a stack frame", new Error(`note:\n at ${NOTE} 09:15:00`)],
  ["the name", Object.assign(new Error(), { name: EMAIL })],
  ["a cause", new Error("save failed", { cause: new Error(NOTE) })],
  ["a cause that is a record", new Error("save failed", { cause: { [EMAIL]: NOTE } })],
  ["a thrown record", { note: NOTE, accessToken: TOKEN } as unknown as Error],
])("leaves out private text in %s", async (_source, error) => {
  expect(await capturePayload(error)).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test("leaves out earlier requests", async () => {
  fetchMock.mockResolvedValueOnce({ status: 200 });
  await fetch(`https://roundmark.example/members?search=${EMAIL}`);

  expect(await capturePayload(new Error())).not.toMatch(PRIVATE_TEXT_PATTERN);
});

test("lets the app start when Bugsnag cannot", () => {
  jest.spyOn(Bugsnag, "start").mockImplementationOnce(() => {
    throw new Error("keychain is locked");
  });

  expect(startBugsnag(API_KEY)).toBe(disabledCrashReports);
});
