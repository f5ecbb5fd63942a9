import { PROFILE_RULES } from "@mountain-rescue/core/account/profile";

export const formValuesOf = (user) =>
  Object.fromEntries(
    Object.keys(PROFILE_RULES).map((name) => [name, user?.[name] ?? ""]),
  );
