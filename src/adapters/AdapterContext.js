import { createContext, useContext } from "react";

export const AdapterContext = createContext(null);

/** @returns {typeof import("./deviceAdapters").default} The adapters that the entry passed in. */
export function useAdapters() {
  return useContext(AdapterContext);
}
