import { buildFileName } from "./fileName";

test.each([
  [["Chiller checks", "Köln Süd"], "chiller-checks-köln-süd.pdf"],
  [["../Fridge / freezer: 100%?", "東京"], "fridge-freezer-100-東京.pdf"],
  [["🔥", "2027-01-09"], "2027-01-09.pdf"],
])("%j becomes %s", (parts, expectedName) => {
  expect(buildFileName(parts, "pdf")).toBe(expectedName);
});

test("long names fit in 255 bytes", () => {
  const name = buildFileName(["冷".repeat(200), "店".repeat(200), "2027-01-09", "1044"], "pdf");

  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
