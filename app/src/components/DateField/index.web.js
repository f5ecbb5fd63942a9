import TextField from "~/components/TextField";
import { dayOf } from "~/i18n/format";
import { fonts, useTheme } from "~/theme";

/** A past day, as YYYY-MM-DD, from the browser's date input. */
export default function DateField({ ref, value, onChangeText, ...props }) {
  const { colors, isDark } = useTheme();
  const render = ({ onFocus, onBlur }) => (
    <input
      ref={ref}
      type="date"
      autoComplete="bday"
      max={dayOf(new Date())}
      aria-label={props.label}
      aria-invalid={Boolean(props.problem)}
      data-testid={props.testID}
      value={value}
      onChange={(event) => onChangeText(event.target.value)}
      onFocus={onFocus}
      onBlur={onBlur}
      style={{
        ...INPUT,
        color: colors.text,
        colorScheme: isDark ? "dark" : "light",
      }}
    />
  );
  // The input always shows its pattern, so the label must always float above it.
  return <TextField {...props} value={value || " "} render={render} />;
}

const INPUT = {
  height: 30,
  padding: "24px 16px 2px",
  border: 0,
  outline: 0,
  background: "none",
  fontFamily: fonts.regular,
  fontSize: 16,
};
