export const fonts = {
  regular: "OpenSans_400Regular",
  semiBold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
};

const style = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const textVariants = {
  display: style(fonts.bold, 26, 34),
  title: style(fonts.semiBold, 19, 26),
  heading: style(fonts.bold, 16, 22),
  strong: style(fonts.semiBold, 16, 22),
  body: style(fonts.regular, 16, 22),
  label: style(fonts.semiBold, 14, 20),
  secondary: style(fonts.regular, 14, 20),
  caption: style(fonts.regular, 12, 16),
};
