import {
  MEDICAL_NOTES_MAX_LENGTH,
  lengthOf,
} from "@mountain-rescue/core/limits";
import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import DateField from "~/components/DateField";

import ProfileField from "./ProfileField";

export default function ProfileFields({ form: { control } }) {
  const { t } = useTranslation("signIn");
  const navigation = useNavigation();
  const notes = useWatch({ control, name: "medicalNotes" });

  return (
    <>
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
    </>
  );
}
