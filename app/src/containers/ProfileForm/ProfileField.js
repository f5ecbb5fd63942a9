import { PROFILE_RULES } from "@mountain-rescue/core/account/profile";
import {
  MEDICAL_NOTES_MAX_LENGTH,
  NAME_MAX_LENGTH,
} from "@mountain-rescue/core/limits";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import TextField from "~/components/TextField";
import { dayOf } from "~/i18n/format";

/** One field of the profile, checked by the same rule that the server applies. */
export default function ProfileField({
  control,
  name,
  Field = TextField,
  ...props
}) {
  const { t } = useTranslation("signIn");
  const validate = (text) =>
    PROFILE_RULES[name](text, dayOf(new Date())).problem ?? true;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { validate } });
  const max =
    name === "medicalNotes" ? MEDICAL_NOTES_MAX_LENGTH : NAME_MAX_LENGTH;

  return (
    <Field
      ref={ref}
      label={t(`profile.${name}`)}
      value={value}
      onChangeText={onChange}
      problem={error && t(`profile.problem.${error.message}`, { max })}
      {...props}
    />
  );
}
