import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import Loader from "~/components/Loader";
import Screen from "~/components/Screen";
import EmergencyStrip from "~/containers/EmergencyStrip";
import useServices from "~/hooks/useServices";
import { useSession } from "~/stores";

import CodeStep from "./CodeStep";
import Intro from "./Intro";
import PhoneStep from "./PhoneStep";

export default function Welcome({ navigation }) {
  const { t } = useTranslation("signIn");
  const { isPhone } = useServices();
  const { phase, unreadable, signedOutReason } = useSession();
  const [sentTo, setSentTo] = useState(null);

  // A keychain that stays unreadable must not keep anyone from signing in again.
  if (phase === "loading" && !unreadable) return <Loader />;
  return (
    <Screen testID="welcome">
      {signedOutReason && (
        <Banner
          tone={signedOutReason === "expired" ? "warning" : "success"}
          message={t(`signedOut.${signedOutReason}`, {
            context: isPhone ? undefined : "portal",
          })}
          testID="signed-out-reason"
        />
      )}
      {sentTo && (
        <CodeStep phone={sentTo} onChangeNumber={() => setSentTo(null)} />
      )}
      {/* Hidden, not removed, so that a mistyped number is still there to correct. */}
      <View style={[styles.step, sentTo && styles.hidden]}>
        <Intro />
        <PhoneStep onSent={setSentTo} />
      </View>
      <Button
        mode="text"
        icon="shield-lock-outline"
        label={t("screens.privacy")}
        onPress={() => navigation.navigate("Privacy")}
        testID="privacy-link"
      />
      {isPhone && (
        <View style={styles.bottom}>
          <EmergencyStrip />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { gap: 12 },
  hidden: { display: "none" },
  bottom: { marginTop: "auto" },
});
