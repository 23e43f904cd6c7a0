// A browser's own elements take the same props, and keep react-native-svg out of its bundle.
export const Svg = "svg";
export const Path = "path";
export const SvgText = "text";
