import ProfileFields from "./ProfileFields";
import SaveProfile from "./SaveProfile";
import useProfileForm from "./useProfileForm";

/** The fields with Save beneath them, for a Screen. */
export default function ProfileForm() {
  const form = useProfileForm();
  return (
    <>
      <ProfileFields form={form} />
      <SaveProfile form={form} />
    </>
  );
}
