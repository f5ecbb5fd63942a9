import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useState } from "react";
import { Keyboard, Platform, View } from "react-native";

import TextField from "~/components/TextField";
import Touchable from "~/components/Touchable";
import { dayOf, formatDay } from "~/i18n/format";

const FIRST_SHOWN = "1990-01-01";

/** A past day, as YYYY-MM-DD, from the system's picker. */
export default function DateField({
  label,
  value,
  onChangeText,
  problem,
  testID,
}) {
  const [isOpen, setOpen] = useState(false);
  const shown = value ? formatDay(value) : "";

  // Android opens its dialog afresh whenever either of these changes.
  const close = useCallback(() => setOpen(false), []);
  const pick = useCallback(
    (_event, date) => {
      // On iOS the wheels stay in the page and report every turn.
      setOpen(Platform.OS === "ios");
      onChangeText(dayOf(date));
    },
    [onChangeText],
  );

  return (
    <View>
      <Touchable
        accessibilityLabel={[label, shown, problem].filter(Boolean).join(", ")}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!isOpen);
        }}
        testID={testID}
      >
        <View pointerEvents="none" aria-hidden>
          <TextField label={label} value={shown} problem={problem} readOnly />
        </View>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          display="spinner"
          value={new Date(`${value || FIRST_SHOWN}T12:00`)}
          maximumDate={new Date()}
          onValueChange={pick}
          onDismiss={close}
          testID={`${testID}-picker`}
        />
      )}
    </View>
  );
}
