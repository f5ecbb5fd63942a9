import { PEOPLE_MAX, PEOPLE_MIN } from "@mountain-rescue/core/limits";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { createStyles, radius } from "~/theme";

export default function PeopleCount({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation("alarm");
  return (
    <View style={styles.row}>
      <Icon name="account-group" />
      <Text style={styles.label}>{t("count.label")}</Text>
      <IconButton
        icon="minus"
        label={t("count.fewer")}
        disabled={value <= PEOPLE_MIN}
        onPress={() => onChange(value - 1)}
        style={styles.step}
        testID="alarm-people-fewer"
      />
      <Text
        variant="title"
        aria-live="polite"
        style={styles.count}
        testID="alarm-people"
      >
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t("count.more")}
        disabled={value >= PEOPLE_MAX}
        onPress={() => onChange(value + 1)}
        style={styles.step}
        testID="alarm-people-more"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: 4,
    paddingLeft: 12,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  label: { flex: 1, marginLeft: 10 },
  step: { backgroundColor: tones.primary.tint },
  count: { minWidth: 40, textAlign: "center" },
}));
