import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/** Returns the API address and the device adapters that the entry point passed to App. */
export const useServices = () => useContext(ServicesContext);
