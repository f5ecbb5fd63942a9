import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import useCall, { EMERGENCY_NUMBER } from "~/hooks/useCall";
import { TOUCH_SIZE, createStyles, radius, useTheme } from "~/theme";

export default function Header112() {
  const styles = useStyles();
  const { t } = useTranslation();
  const call = useCall();
  const color = useTheme().tones.danger.on;
  return (
    <Touchable
      accessibilityLabel={t("call112")}
      onPress={() => call(EMERGENCY_NUMBER)}
      style={styles.target}
      testID="header-call-112"
    >
      <View style={styles.pill}>
        <Icon name="phone" size={20} color={color} />
        <Text variant="heading" style={{ color }} maxFontSizeMultiplier={1.4}>
          {EMERGENCY_NUMBER}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  target: { minHeight: TOUCH_SIZE, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: tones.danger.on,
    backgroundColor: tones.danger.fill,
  },
}));
