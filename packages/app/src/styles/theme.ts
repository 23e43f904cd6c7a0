import { Platform } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };

export const size = {
  radius: 8,
  touch: 44,
  /** Rows and icon buttons beside a pointer, where 44 would waste the sidebar. */
  pointer: 32,
  column: 720,
  sidebar: 320,
  wideFrom: 720,
  /** The contents list beside a page, and the window that has room for it. */
  contents: 208,
  contentsFrom: 1200,
};

/** A browser draws the fallback until the font arrives; a phone takes one name only. */
function family(name: string, fallback: string): string {
  return Platform.OS === "web" ? `${name}, ${fallback}` : name;
}

const SANS = "system-ui, sans-serif";

/** Each weight is a family of its own, so set these and never `fontWeight`. */
export const font = {
  regular: family("Inter_400Regular", SANS),
  italic: family("Inter_400Regular_Italic", SANS),
  medium: family("Inter_500Medium", SANS),
  strong: family("Inter_600SemiBold", SANS),
  strongItalic: family("Inter_600SemiBold_Italic", SANS),
  mono: family("JetBrainsMono_400Regular", "ui-monospace, monospace"),
};
