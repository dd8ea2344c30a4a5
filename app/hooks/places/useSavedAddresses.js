import { useQuery, useQueryClient } from "@tanstack/react-query";

import { ignoreNotFound } from "../../api/ApiError";
import { createAddress, deleteAddress, listAddresses, updateAddress } from "../../api/generated/operations";
import { useSingleMutation } from "../useSingleMutation";

const SAVED_ADDRESSES_KEY = ["savedAddresses"];

export const useSavedAddresses = () =>
  useQuery({
    queryKey: SAVED_ADDRESSES_KEY,
    queryFn: ({ signal }) => listAddresses({ signal }),
    select: (page) => page.items,
  });

const useAddressMutation = (mutationFn) => {
  const queryClient = useQueryClient();
  // The list is also refetched after a failure, because a request that timed out may have been applied.
  return useSingleMutation({
    mutationFn,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SAVED_ADDRESSES_KEY }),
  });
};

/** Updates the address if the variables have an `id`, and otherwise creates it. */
export const useSaveAddress = () =>
  useAddressMutation(({ id, ...body }) => (id ? updateAddress({ addressId: id, body }) : createAddress({ body })));

export const useDeleteAddress = () =>
  useAddressMutation((addressId) => deleteAddress({ addressId }).catch(ignoreNotFound));
