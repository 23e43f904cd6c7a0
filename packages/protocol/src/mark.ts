export const APP_NAME = "AI Editable Wiki";

/** The app's mark, a page with two subpages: strokes on a grid of 24. The icons are drawn from it. */
export const MARK = {
  path: "M5.5 6.5h13M7 10.5v4.5a2.5 2.5 0 0 0 2.5 2.5M11 12h7.5M13.5 17.5h5",
  strokeWidth: 2,
};
