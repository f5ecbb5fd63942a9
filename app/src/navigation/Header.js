import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import useServices from "~/hooks/useServices";
import { TOUCH_SIZE, createStyles, useTheme } from "~/theme";

import Header112 from "./Header112";

/** On a phone it always holds 112, unless a screen brings its own `actions`. */
export default function Header({ title, onBack, actions }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isPhone } = useServices();
  const { top, left, right } = useSafeAreaInsets();
  const color = useTheme().tones.primary.on;

  return (
    <View
      style={[
        styles.ground,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.bar}>
        {onBack ? (
          <IconButton
            icon="arrow-left"
            label={t("back")}
            color={color}
            onPress={onBack}
            testID="header-back"
          />
        ) : (
          <View style={styles.logo}>
            <Icon name="image-filter-hdr" size={30} color={color} />
          </View>
        )}
        <Text
          role="heading"
          aria-level={1}
          variant="strong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {actions ?? (isPhone && <Header112 />)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ tones }) => ({
  ground: { backgroundColor: tones.primary.fill },
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 4,
    paddingRight: 8,
  },
  logo: { width: TOUCH_SIZE, alignItems: "center" },
  title: { flex: 1, fontSize: 17, color: tones.primary.on },
}));
