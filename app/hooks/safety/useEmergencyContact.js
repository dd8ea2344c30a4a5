import { useQuery } from "@tanstack/react-query";

import { getEmergencyContact } from "../../api/generated/operations";

export const EMERGENCY_CONTACT_KEY = ["emergencyContact"];

/** `data.contact` is null when none is saved. */
export const useEmergencyContact = () =>
  useQuery({ queryKey: EMERGENCY_CONTACT_KEY, queryFn: ({ signal }) => getEmergencyContact({ signal }) });
