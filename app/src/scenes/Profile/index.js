import { hasProfile } from "@mountain-rescue/core/account/profile";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import FactRow from "~/components/FactRow";
import Screen from "~/components/Screen";
import Text from "~/components/Text";
import ProfileForm from "~/containers/ProfileForm";
import { showToast, useSession } from "~/stores";

import DeleteData from "./DeleteData";
import SignOut from "./SignOut";

export default function Profile() {
  const { t } = useTranslation("profile");
  const user = useSession((session) => session.user);
  if (!user) return null;

  return (
    <Screen testID="profile-screen">
      {!hasProfile(user) && <Banner message={t("incomplete")} />}
      <Card>
        <FactRow
          icon="cellphone-lock"
          label={t("phone")}
          value={user.phone}
          testID="profile-phone"
        />
      </Card>
      <Text variant="secondary" tone="muted">
        {t("phoneFixed")}
      </Text>
      <ProfileForm onSaved={() => showToast(t("saved"))} />
      <Divider />
      <Text variant="heading" tone="primary" role="heading" aria-level={2}>
        {t("account")}
      </Text>
      <SignOut />
      <DeleteData />
    </Screen>
  );
}
