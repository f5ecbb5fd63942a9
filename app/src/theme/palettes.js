// A tone has a `fill` with the text that goes `on` it, an `ink` for text on
// the page or a surface, and a `tint` to set that ink on.
const RED = { fill: "#c92a2a", on: "#ffffff" };
const GREEN = { fill: "#237032", on: "#ffffff" };
const AMBER = { fill: "#f59f00", on: "#212529" };
const INDIGO = { fill: "#3f51b5", on: "#ffffff" };

export const light = {
  page: "#f0f4f8",
  surface: "#ffffff",
  surfaceVariant: "#e7ebf5",
  text: "#2e4d7b",
  muted: "#4a6590",
  outline: "#868e96",
  divider: "#dee2e6",
  backdrop: "rgba(0, 0, 0, 0.4)",
  tones: {
    primary: {
      fill: "#1864ab",
      on: "#ffffff",
      ink: "#1864ab",
      tint: "#e3ecf5",
    },
    danger: { ...RED, ink: "#b52424", tint: "#f9e5e5" },
    success: { ...GREEN, ink: "#237032", tint: "#e5eee6" },
    warning: { ...AMBER, ink: "#8a5a00", tint: "#fef0d6" },
    closing: { ...INDIGO, ink: "#3f51b5", tint: "#e8eaf6" },
    neutral: {
      fill: "#545454",
      on: "#ffffff",
      ink: "#4a6590",
      tint: "#e7ebf5",
    },
  },
};

export const dark = {
  page: "#121212",
  surface: "#1c1c1e",
  surfaceVariant: "#2c2c2e",
  text: "#ffffff",
  muted: "#c9ccd1",
  outline: "#8a868c",
  divider: "#49454f",
  backdrop: "rgba(0, 0, 0, 0.6)",
  tones: {
    primary: {
      fill: "#b3c4ff",
      on: "#0d256d",
      ink: "#b3c4ff",
      tint: "#2a2e3c",
    },
    danger: { ...RED, ink: "#ff8787", tint: "#3a2224" },
    success: { ...GREEN, ink: "#40c057", tint: "#1d2f22" },
    warning: { ...AMBER, ink: "#f59f00", tint: "#362b18" },
    closing: { ...INDIGO, ink: "#9fb4c0", tint: "#282b2f" },
    neutral: {
      fill: "#cccccc",
      on: "#121212",
      ink: "#c9ccd1",
      tint: "#2c2c2e",
    },
  },
};
