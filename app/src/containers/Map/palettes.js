import { useTheme } from "~/theme";

/** Also for anything drawn over real maps, which are light in either theme. */
export const lightPalette = {
  italy: "#e9f0df",
  abroad: "#eeebe4",
  sea: "#c3dcef",
  border: "#8d6a9f",
  province: "#c2b6cb",
  grid: "#d3dcc9",
  ring: "#93a78d",
  name: "#2e4d7b",
  detail: "#4a6590",
  line: "#314ccd",
  user: "#1c7ed6",
  stale: "#6c757d",
  good: "#237032",
  alarm: "#c92a2a",
  rim: "#ffffff",
  tag: "#ffffff",
};

const darkPalette = {
  ...lightPalette,
  italy: "#26362c",
  abroad: "#212122",
  sea: "#14304d",
  border: "#b69bc7",
  province: "#574f63",
  grid: "#38473e",
  ring: "#586b5e",
  name: "#eef1f5",
  detail: "#aab4bf",
  line: "#748ffc",
  user: "#339af0",
  stale: "#868e96",
  good: "#2f9e44",
  alarm: "#f03e3e",
  tag: "#121212",
};

export const usePalette = () =>
  useTheme().isDark ? darkPalette : lightPalette;
