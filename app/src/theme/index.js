export { default as createStyles } from "./createStyles";
export { CONTENT_MAX_WIDTH, TOUCH_SIZE, radius } from "./metrics";
export { fonts, textVariants } from "./typography";
export { default as useTheme } from "./useTheme";
