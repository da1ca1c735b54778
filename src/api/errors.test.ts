import { describeError } from "./errors";

test.each([414, 431])("a proxy's status %i asks for a smaller filter", (status) => {
  const error = { isAxiosError: true, response: { status, data: "<html></html>" } };

  expect(describeError(error)).toContain("Choose fewer");
});
