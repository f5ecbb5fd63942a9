import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);

/**
 * What the running root offers its scenes: `isPhone`, `connection` and `routes`,
 * and on a phone also `alarm`, `recorder` and `hasUnsent`.
 */
export default function useServices() {
  return useContext(ServicesContext);
}
