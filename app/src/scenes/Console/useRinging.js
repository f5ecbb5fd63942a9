import { useEffect } from "react";

import { setRinging } from "~/lib/sound";

export default function useRinging(on) {
  useEffect(() => {
    setRinging(on);
    return () => setRinging(false);
  }, [on]);
}
