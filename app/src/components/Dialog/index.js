import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import Problem from "~/components/Problem";
import Text from "~/components/Text";
import { createStyles, radius } from "~/theme";

/**
 * A question with one action; mount it to open it. `confirm` holds the props
 * of that action's Button, and a mere notice has none. The system's modal keeps
 * the focus inside, and a tap outside does not dismiss it, so nothing typed is
 * lost by accident.
 */
export default function Dialog({
  title,
  message,
  children,
  problem,
  confirm,
  dismissLabel,
  onDismiss,
  testID,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { t } = useTranslation();
  return (
    <Modal transparent onRequestClose={onDismiss} aria-label={title}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          testID={testID}
          style={[
            styles.dialog,
            { marginTop: top + 16, marginBottom: bottom + 16 },
          ]}
        >
          <Text
            variant="title"
            role="heading"
            aria-level={2}
            style={styles.title}
          >
            {title}
          </Text>
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {message && <Text>{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Problem message={problem} />
            {confirm && <Button testID="dialog-confirm" {...confirm} />}
            <Button
              testID="dialog-dismiss"
              mode="outlined"
              label={dismissLabel ?? t("cancel")}
              onPress={onDismiss}
            />
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 16,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: "100%",
    maxWidth: 520,
    flexShrink: 1,
    borderRadius: radius.big,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  title: { padding: 20, paddingBottom: 8 },
  content: { gap: 8, paddingHorizontal: 20, paddingVertical: 4 },
  actions: { gap: 8, padding: 20, paddingTop: 12 },
}));
