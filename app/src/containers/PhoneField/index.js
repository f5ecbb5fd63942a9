import { Suspense, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Problem from "~/components/Problem";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import Touchable from "~/components/Touchable";
import { createStyles, radius } from "~/theme";

import flagOf from "./flagOf";
import LateCountrySheet from "./LateCountrySheet";

export const ITALY = { cca2: "IT", callingCode: ["39"] };

/** A dial code from the country picker, then the number. */
export default function PhoneField({
  country,
  onCountryChange,
  problem,
  ...props
}) {
  const styles = useStyles();
  const { t } = useTranslation("signIn");
  const [isPicking, setPicking] = useState(false);
  const dialCode = `+${country.callingCode[0]}`;

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={t("country.current", { dialCode })}
          onPress={() => setPicking(true)}
          style={styles.country}
          testID="sign-in-country"
        >
          <Text variant="title">{flagOf(country)}</Text>
          <Text variant="heading">{dialCode}</Text>
          <Icon name="menu-down" tone="neutral" />
        </Touchable>
        <TextField
          inputMode="tel"
          autoComplete="tel"
          error={Boolean(problem)}
          style={styles.number}
          {...props}
        />
      </View>
      <Problem message={problem} />
      {isPicking && (
        <Suspense>
          <LateCountrySheet
            onSelect={onCountryChange}
            onClose={() => setPicking(false)}
          />
        </Suspense>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 4 },
  row: { flexDirection: "row", gap: 4 },
  country: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 10,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    borderBottomWidth: 1,
    borderBottomColor: colors.muted,
    backgroundColor: colors.surface,
  },
  number: { flex: 1 },
}));
