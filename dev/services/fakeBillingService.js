const PRODUCTS = [{ id: "sample_product", title: "Sample product", price: 15_000 }];

export const createFakeBillingService = () => {
  const purchasedProducts = new Set();

  return {
    getProducts: async () => PRODUCTS,

    purchase: async (productId) => {
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new Error(`productId=${productId} does not exist`);
      purchasedProducts.add(product);
      return product;
    },

    restore: async () => [...purchasedProducts],
  };
};
