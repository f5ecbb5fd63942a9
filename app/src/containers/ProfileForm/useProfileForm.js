import { PROFILE_RULES } from "@mountain-rescue/core/account/profile";
import { useForm } from "react-hook-form";

import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { useSession } from "~/stores";

const formValuesOf = (user) =>
  Object.fromEntries(
    Object.keys(PROFILE_RULES).map((name) => [name, user?.[name] ?? ""]),
  );

/** The signed-in person's profile as a form, for ProfileFields and SaveProfile. */
export default function useProfileForm(onSaved) {
  const { session } = useServices().connection;
  const user = useSession((state) => state.user);
  const { control, handleSubmit, getValues, setValue, reset, formState } =
    useForm({
      values: formValuesOf(user),
      // A profile that arrives from the server leaves what is being typed alone.
      resetOptions: { keepDirtyValues: true },
    });
  const { run, busy, problem } = useAction(async (fields) => {
    await session.saveProfile(fields);
    // A save can take seconds, and typing goes on meanwhile.
    const typedSince = Object.entries(getValues()).filter(
      ([name, value]) => value !== fields[name],
    );
    reset(formValuesOf(session.getState().user), { keepDirtyValues: false });
    for (const [name, value] of typedSince)
      setValue(name, value, { shouldDirty: true });
    onSaved?.();
  });

  return {
    control,
    isDirty: formState.isDirty,
    busy,
    problem,
    save: handleSubmit((fields) => run(fields)),
  };
}
