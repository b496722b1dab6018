import { ALERT_COLORS, PHASE_COLORS, THEME_COLORS } from "./tokens";

const SOLID_TOKENS = [
  "primary",
  "success",
  "warning",
  "destructive",
  ...Object.values(PHASE_COLORS),
  ...Object.values(ALERT_COLORS),
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((byte) => {
    const channel = parseInt(byte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(THEME_COLORS))("in the %s theme", (_name, colors) => {
  test.each(["background", "card", "muted"])("text has a contrast of 4.5 on %s", (surface) => {
    const textTokens = ["foreground", "muted-foreground", ...SOLID_TOKENS];

    expect(
      textTokens.filter((token) => getContrastRatio(colors[token], colors[surface]) < 4.5),
    ).toEqual([]);
  });

  test("text has a contrast of 4.5 on every solid colour", () => {
    expect(
      SOLID_TOKENS.filter(
        (token) => getContrastRatio(colors[token], colors["primary-foreground"]) < 4.5,
      ),
    ).toEqual([]);
  });
});
