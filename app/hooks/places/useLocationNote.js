import { useState } from "react";

import { useSavedAddresses } from "./useSavedAddresses";

/** State for the driver's note about `location`. Until the user types, it is the note of the saved address there. */
export const useLocationNote = (location, initialNote) => {
  const { data: savedAddresses } = useSavedAddresses();
  const [typedNote, setTypedNote] = useState(initialNote);
  const savedAddress = savedAddresses?.find(({ lat, lng }) => lat === location?.lat && lng === location?.lng);

  return [typedNote ?? savedAddress?.note ?? "", setTypedNote];
};
