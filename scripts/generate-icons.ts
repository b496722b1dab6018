/** Draws the app icon, the adaptive icon and the splash images from the dial's own geometry. */
import { chromium } from "@playwright/test";

import {
  createSectorPath,
  createTickPath,
  DIAL_SCALES,
  getAngleDeg,
  NEEDLE_PATH,
  TICK_RING_RADIUS,
} from "@/components/dial/dial-geometry";
import { THEME_COLORS, type Colors } from "@/src/theme/tokens";

import { findChromium } from "./find-chromium";

const OUTPUT_DIRECTORY = "assets/images";
const IMAGE_SIZE = 1024;
const NEEDLE_ALT_FT = 10_000;
/** Numerals are illegible at icon size, so the bezel sits directly outside the tick ring. */
const BEZEL_RADIUS = TICK_RING_RADIUS + 14;

type Image = { name: string; colors: Colors; dialRatio: number; background: string };

const IMAGES: Image[] = [
  { name: "icon", colors: THEME_COLORS.day, dialRatio: 0.82, background: THEME_COLORS.day.primary },
  // Android's masks keep only the central 61% of an adaptive icon.
  { name: "adaptive-icon", colors: THEME_COLORS.day, dialRatio: 0.56, background: "transparent" },
  { name: "splash-day", colors: THEME_COLORS.day, dialRatio: 0.9, background: "transparent" },
  { name: "splash-night", colors: THEME_COLORS.night, dialRatio: 0.9, background: "transparent" },
];

function createDialSvg({ colors, dialRatio }: Image): string {
  const scale = DIAL_SCALES.ft;
  const extent = BEZEL_RADIUS / dialRatio;
  const ticks = scale.tickStyles
    .slice(0, 2)
    .map(
      (style) => `<path d="${createTickPath(style, scale)}" stroke-width="${style.width * 1.5}"/>`,
    );
  return `<svg viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}" style="display: block">
    <linearGradient id="bezel" x2="0" y2="1">
      <stop stop-color="${colors["dial-bezel-top"]}"/>
      <stop offset="1" stop-color="${colors["dial-bezel-bottom"]}"/>
    </linearGradient>
    <circle r="${BEZEL_RADIUS}" fill="url(#bezel)"/>
    <circle r="${TICK_RING_RADIUS + 5}" fill="${colors["dial-face"]}"/>
    <path d="${createSectorPath(0, scale.lowSectorEnd, scale)}" fill="${colors["dial-sector-low"]}"/>
    <path d="${createSectorPath(scale.lowSectorEnd, scale.cautionSectorEnd, scale)}" fill="${colors["dial-sector-caution"]}"/>
    <g stroke="${colors["dial-marking"]}">${ticks.join("")}</g>
    <path d="${NEEDLE_PATH}" fill="${colors["dial-marking"]}" transform="rotate(${getAngleDeg(NEEDLE_ALT_FT, scale)}) scale(1.6 0.72)"/>
    <circle r="10" fill="${colors["dial-marking"]}"/>
    <circle r="3.4" fill="${colors["dial-face"]}"/>
  </svg>`;
}

async function writeImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(
      `<body style="margin: 0; background: ${image.background}">${createDialSvg(image)}`,
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${image.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void writeImages();
