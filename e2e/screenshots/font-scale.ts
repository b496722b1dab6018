import type { Page } from "@playwright/test";

/** Runs in the page. Scales each text as a phone does, up to its maxFontSizeMultiplier. */
function scaleTexts(fontScale: number) {
  function findMaxScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber$"))!;
    let fiber = Reflect.get(element, fiberKey);
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    return fiber?.memoizedProps.maxFontSizeMultiplier ?? 1;
  }

  new MutationObserver(() => {
    const elements = document.querySelectorAll<HTMLElement>(
      "#root :is([dir=auto], [dir=auto] span):not([data-scaled])",
    );
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      const scale = Math.min(fontScale, findMaxScale(element));
      element.dataset.scaled = "true";
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** The preview has no system text size: react-native-web always reports a fontScale of 1. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.addInitScript(scaleTexts, fontScale);
  await page.route("**/index-*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("fontScale:1,", `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
