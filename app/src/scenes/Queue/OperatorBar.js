import { fullName } from "@mountain-rescue/core/account/profile";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { phoneOf } from "~/scenes/Console/describe";
import SignOutDialog from "~/scenes/Console/SignOutDialog";
import useSoundTest from "~/scenes/Console/useSoundTest";
import { useSession } from "~/stores";
import { createStyles } from "~/theme";

export default function OperatorBar() {
  const styles = useStyles();
  const { t } = useTranslation("console");
  const user = useSession((session) => session.user);
  const testSound = useSoundTest();
  const [isLeaving, setLeaving] = useState(false);
  return (
    <View style={styles.bar}>
      <Icon name="headset" tone="closing" />
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {fullName(user) || phoneOf(user)}
      </Text>
      <IconButton
        icon="volume-high"
        label={t("sound.test")}
        onPress={testSound}
      />
      <IconButton
        icon="logout"
        label={t("signOut")}
        onPress={() => setLeaving(true)}
        testID="console-sign-out"
      />
      {isLeaving && <SignOutDialog onDismiss={() => setLeaving(false)} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 18,
    paddingRight: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  name: { flex: 1, marginLeft: 14 },
}));
