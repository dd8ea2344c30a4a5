/** The app sells no subscription or in-app unlock, so the store has no products. */
export const billingService = {
  getProducts: async () => [],

  purchase: async (productId) => {
    throw new Error(`productId=${productId} does not exist`);
  },

  restore: async () => [],
};
