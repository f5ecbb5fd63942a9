import { hasProfile } from "@mountain-rescue/core/account/profile";

import { useSession } from "~/stores";

export default function useHasProfile() {
  return useSession(({ user }) => Boolean(user) && hasProfile(user));
}
