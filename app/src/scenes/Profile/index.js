import { formatPhone } from "@mountain-rescue/core/account/phone";
import { hasProfile } from "@mountain-rescue/core/account/profile";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import FactRow from "~/components/FactRow";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import ProfileFields from "~/containers/ProfileForm/ProfileFields";
import SaveProfile from "~/containers/ProfileForm/SaveProfile";
import useProfileForm from "~/containers/ProfileForm/useProfileForm";
import { showToast, useSession } from "~/stores";

import DeleteData from "./DeleteData";
import SignOut from "./SignOut";

export default function Profile() {
  const { t } = useTranslation("profile");
  const user = useSession((session) => session.user);
  const form = useProfileForm(() => showToast(t("saved")));
  if (!user) return null;
  const isDeletionDeferred = Boolean(user.deletionRequestedAt);

  return (
    <Screen
      // A new page starts at its top, where the banner is.
      key={isDeletionDeferred}
      // Pinned, or an edit near the top would look as if it had saved itself.
      footer={form.isDirty && <SaveProfile form={form} />}
      testID="profile-screen"
    >
      {isDeletionDeferred && (
        <Banner
          tone="warning"
          icon="delete-clock"
          title={t("deletion.deferredTitle")}
          message={t("deletion.deferred")}
          testID="profile-deletion-deferred"
        />
      )}
      {!hasProfile(user) && <Banner message={t("incomplete")} />}
      <Card>
        <FactRow
          icon="cellphone-lock"
          label={t("phone")}
          value={formatPhone(user.phone)}
          testID="profile-phone"
        />
      </Card>
      <Text variant="secondary" tone="muted">
        {t("phoneFixed")}
      </Text>
      <ProfileFields form={form} />
      <Divider />
      <Text variant="heading" tone="primary" role="heading" aria-level={2}>
        {t("account")}
      </Text>
      <SignOut />
      {!isDeletionDeferred && <DeleteData />}
    </Screen>
  );
}
