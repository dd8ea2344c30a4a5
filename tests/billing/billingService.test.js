import { billingService } from "../../app/services/billingService";
import { createFakeBillingService } from "../../dev/services/fakeBillingService";

test("the production service offers no products", async () => {
  expect(await billingService.getProducts()).toEqual([]);
});

test("the fake service restores a purchased product", async () => {
  const service = createFakeBillingService();
  const [product] = await service.getProducts();

  await service.purchase(product.id);

  expect(await service.restore()).toEqual([product]);
});
