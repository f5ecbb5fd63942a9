import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Banner from "~/components/Banner";
import Button from "~/components/Button";
import { askToNotify, canAskToNotify } from "~/lib/notices";

import useOffer from "./useOffer";

/** For Home: the time to ask is now, not in the middle of an alarm. */
export default function NoticesOffer() {
  const { t } = useTranslation("permissions");
  const [canAsk, setCanAsk] = useState(false);
  const offer = useOffer("notices");

  useEffect(() => {
    canAskToNotify().then((answer) => answer && setCanAsk(true));
  }, []);

  if (!canAsk || !offer.isOpen) return null;
  return (
    <Banner
      testID="notices-offer"
      icon="bell-ring"
      title={t("notices.title")}
      message={t("notices.message")}
    >
      <View style={styles.actions}>
        <Button mode="text" label={t("notices.skip")} onPress={offer.close} />
        <Button
          label={t("continue")}
          onPress={() => askToNotify().then(offer.close)}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 8,
  },
});
