import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import Text from "~/components/Text";
import { useToast } from "~/stores";

import CopyHandover from "./CopyHandover";
import useHandover from "./useHandover";

/** The handover in a dialog, to be read aloud or copied. */
export default function Handover({ alarm }) {
  const { t } = useTranslation("console");
  // The dialog covers the toast, so the button says it instead.
  const isCopied = useToast(({ message }) => message === t("copied"));
  return (
    <>
      <CopyHandover
        alarm={alarm}
        {...(isCopied && { label: t("copied"), icon: "check" })}
        testID="dialog-copy-handover"
      />
      <Card>
        <Text selectable style={styles.text} testID="handover-text">
          {useHandover(alarm)}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ text: { padding: 12 } });
