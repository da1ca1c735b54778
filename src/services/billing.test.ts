import { storelessBilling } from "./billing";

test("offers no product", async () => {
  expect(await storelessBilling.listProducts()).toEqual([]);
});

test("refuses a purchase", async () => {
  await expect(storelessBilling.purchase("team")).rejects.toThrow("productId team is not offered");
});
