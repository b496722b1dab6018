import type { Config } from "tailwindcss";

import { COLOR_TOKENS, FONT_FAMILIES } from "./src/theme/tokens";

export default {
  darkMode: "class",
  content: { relative: true, files: ["./{app,components}/**/*.tsx"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      colors: Object.fromEntries(
        COLOR_TOKENS.map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
      fontFamily: FONT_FAMILIES,
      borderRadius: { tile: "12px", card: "20px", panel: "24px" },
    },
  },
} satisfies Config;
