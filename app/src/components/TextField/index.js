import { View } from "react-native";
import { TextInput } from "react-native-paper";

import Problem from "~/components/Problem";
import Text from "~/components/Text";
import { createStyles } from "~/theme";

/** A labelled field with its `problem`, or else its `hint`, beneath. */
export default function TextField({ label, problem, hint, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <TextInput
        label={label}
        accessibilityLabel={label}
        aria-invalid={Boolean(problem)}
        error={Boolean(problem)}
        style={styles.input}
        {...props}
      />
      <Problem message={problem} />
      {!problem && hint && (
        <Text variant="secondary" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 4 },
  input: { backgroundColor: colors.surface },
}));
