// Draws the app's icons from its mark: npm run draw-icons
import { palette } from "@aiwiki/protocol/palette";
import { chromium } from "@playwright/test";
import { MARK } from "@aiwiki/protocol/mark";
import playwrightConfig from "../playwright.config";

const { primary, onFill } = palette.light;

// `margin` is in units of the mark's grid of 24. Android may crop a third of its icon's layer.
const ICONS = [
  { name: "icon", pixels: 1024, margin: 3, radius: 0, ground: primary },
  { name: "tile", pixels: 512, margin: 2, radius: 6, ground: primary },
  { name: "mark", pixels: 1024, margin: 9, radius: 0, ground: "none" },
];

const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
for (const { name, pixels, margin, radius, ground } of ICONS) {
  const side = 24 + 2 * margin;
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 ${side} ${side}" style="display: block">
    <rect width="${side}" height="${side}" rx="${radius}" fill="${ground}"/>
    <path transform="translate(${margin} ${margin})" d="${MARK.path}" fill="none" stroke="${onFill}"
      stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/></svg>`);
  await page.screenshot({ path: `packages/app/assets/${name}.png`, omitBackground: true });
}
await browser.close();
