import { getWebHost, normaliseWebAddress } from "./trainingItems";

test.each([
  ["example.com/guide", "https://example.com/guide"],
  [" www.example.com ", "https://www.example.com"],
  ["http://intranet/guide", "http://intranet/guide"],
  ["see the binder", "see the binder"],
])("normalises the address %p to %p", (text, expected) => {
  expect(normaliseWebAddress(text)).toBe(expected);
});

test.each([
  ["https://example.com:8443/guide?page=2", "example.com"],
  ["HTTP://intranet", "intranet"],
  ["https://example.com@example.org/", "example.org"],
  ["https://", undefined],
  ["mailto:sam@example.com", undefined],
])("the host of %p is %p", (address, expected) => {
  expect(getWebHost(address)).toBe(expected);
});
