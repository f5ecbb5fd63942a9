import { useTranslation } from "react-i18next";
import { Modal, StyleSheet } from "react-native";
import CountryPicker from "react-native-country-picker-modal";

import Text from "~/components/Text";
import TextField from "~/components/TextField";
import Touchable from "~/components/Touchable";
import Header from "~/navigation/Header";
import { TOUCH_SIZE, useTheme } from "~/theme";

import flagOf from "./flagOf";

const NEIGHBOURS = ["IT", "DE", "AT", "CH", "FR", "SI"];
const WITHOUT_DIAL_CODE = ["AQ", "BV", "HM", "TF", "UM"];

export default function CountrySheet({ onSelect, onClose }) {
  const { t, i18n } = useTranslation("signIn");
  const { colors } = useTheme();

  const renderItem = ({ item: country }) => (
    <Touchable
      accessibilityRole="button"
      style={styles.row}
      onPress={() => {
        onSelect(country);
        onClose();
      }}
    >
      <Text variant="title" aria-hidden>
        {flagOf(country)}
      </Text>
      <Text style={styles.grow}>{country.name}</Text>
      <Text variant="strong">+{country.callingCode[0]}</Text>
    </Touchable>
  );

  return (
    <Modal onRequestClose={onClose} aria-label={t("country.title")}>
      <Header title={t("country.title")} onBack={onClose} />
      <CountryPicker
        // Without this the picker fetches its list from its author's website.
        withEmoji
        withFilter
        withModal={false}
        withCloseButton={false}
        translation={i18n.language === "it" ? "ita" : "common"}
        preferredCountries={NEIGHBOURS}
        excludeCountries={WITHOUT_DIAL_CODE}
        theme={{
          backgroundColor: colors.surface,
          primaryColorVariant: colors.divider,
          itemHeight: TOUCH_SIZE,
        }}
        renderCountryFilter={({ value, onChangeText }) => (
          <TextField
            label={t("country.search")}
            value={value}
            onChangeText={onChangeText}
            autoCorrect={false}
            style={styles.grow}
          />
        )}
        flatListProps={{ renderItem }}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
  },
  grow: { flex: 1 },
});
