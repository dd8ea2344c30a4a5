import { useQuery, useQueryClient } from "@tanstack/react-query";

import { ignoreNotFound } from "../../api/ApiError";
import { deleteSavedBill, listSavedBills, saveBill } from "../../api/generated/operations";
import { useSingleMutation } from "../useSingleMutation";

const SAVED_BILLS_KEY = ["bills", "saved"];

export const useSavedBills = () =>
  useQuery({ queryKey: SAVED_BILLS_KEY, queryFn: listSavedBills, select: ({ items }) => items });

const useSavedBillMutation = (mutationFn) => {
  const queryClient = useQueryClient();
  return useSingleMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_BILLS_KEY }),
  });
};

export const useSaveBill = () =>
  useSavedBillMutation(({ provider, customerNumber, secondaryId, nickname }) =>
    saveBill({ body: { providerCode: provider.code, customerNumber, secondaryId, nickname } }),
  );

export const useDeleteSavedBill = () =>
  useSavedBillMutation((savedBillId) => deleteSavedBill({ savedBillId }).catch(ignoreNotFound));
