import { useQuery } from "@tanstack/react-query";

import { listBillProducts, listBillProviders } from "../../api/generated/operations";

export const BILL_PRODUCTS_KEY = ["bills", "products"];

export const useBillProviders = (category) =>
  useQuery({
    queryKey: ["bills", "providers"],
    queryFn: listBillProviders,
    select: ({ items }) => items.filter((provider) => provider.category === category),
  });

export const useBillProducts = ({ category, code: providerCode }) =>
  useQuery({
    queryKey: [...BILL_PRODUCTS_KEY, providerCode],
    queryFn: ({ signal }) => listBillProducts({ category, providerCode, signal }),
  });
