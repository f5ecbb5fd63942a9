import { useCallback } from "react";

/** A steady function that shows a case or a shared route, never stacking them up. */
export default function useOpen({ navigate }) {
  return useCallback(
    (screen, id) => navigate(screen, { id }, { pop: true }),
    [navigate],
  );
}
