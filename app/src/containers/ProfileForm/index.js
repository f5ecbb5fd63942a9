import {
  MEDICAL_NOTES_MAX_LENGTH,
  lengthOf,
} from "@mountain-rescue/core/limits";
import { useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import DateField from "~/components/DateField";
import Problem from "~/components/Problem";
import useAction from "~/hooks/useAction";
import useServices from "~/hooks/useServices";
import { useSession } from "~/stores";

import ProfileField from "./ProfileField";
import { formValuesOf } from "./formValues";

export default function ProfileForm({ onSaved }) {
  const { t } = useTranslation("signIn");
  const navigation = useNavigation();
  const { session } = useServices().connection;
  const user = useSession((state) => state.user);
  const { control, handleSubmit, reset, formState } = useForm({
    values: formValuesOf(user),
    // A profile that arrives from the server leaves what is being typed alone.
    resetOptions: { keepDirtyValues: true },
  });
  const notes = useWatch({ control, name: "medicalNotes" });

  const save = useAction(async (fields) => {
    await session.saveProfile(fields);
    reset(formValuesOf(session.getState().user), { keepDirtyValues: false });
    onSaved?.();
  });

  return (
    <View style={styles.form}>
      <ProfileField
        control={control}
        name="firstName"
        autoComplete="given-name"
        autoCapitalize="words"
        testID="profile-first-name"
      />
      <ProfileField
        control={control}
        name="lastName"
        autoComplete="family-name"
        autoCapitalize="words"
        testID="profile-last-name"
      />
      <ProfileField
        control={control}
        name="birthDate"
        Field={DateField}
        testID="profile-birth-date"
      />
      <ProfileField
        control={control}
        name="emergencyContactPhone"
        inputMode="tel"
        hint={t("profile.contactHint")}
        testID="profile-contact"
      />
      <ProfileField
        control={control}
        name="medicalNotes"
        multiline
        numberOfLines={3}
        hint={t("profile.notesHint", {
          used: lengthOf(notes),
          max: MEDICAL_NOTES_MAX_LENGTH,
        })}
        testID="profile-medical-notes"
      />
      <Button
        mode="text"
        icon="shield-lock-outline"
        label={t("screens.privacy")}
        onPress={() => navigation.navigate("Privacy")}
        testID="privacy-link"
      />
      <Problem message={save.problem} />
      <Button
        icon="check"
        label={t("save")}
        disabled={!formState.isDirty}
        busy={save.busy}
        onPress={handleSubmit((fields) => save.run(fields))}
        testID="profile-save"
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
