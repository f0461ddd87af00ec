import type { BrowserContext } from "@playwright/test";

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** The constant with which react-native-web fills `Dimensions`, as minified. */
const FONT_SCALE_SOURCE = "fontScale:1,";

/**
 * Runs in the page, so it refers to nothing outside itself. After each DOM change it scales every
 * `Text` and `TextInput` as a phone does, within the limits of that component's props.
 */
function observeTextElements(fontScale: number): void {
  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [styleSheet];

  new MutationObserver(() => {
    styleSheet.replaceSync("");
    // react-native-web renders `Text` with `dir="auto"`, and a nested `Text` as a span.
    const elements = document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input");
    const rules = [...elements].map((element, index) => {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
      let multiplier = fontScale;
      // The components between this element and its parent element hold the props.
      let fiber: Fiber | null = fiberEntry?.[1].return;
      for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        const limit = allowFontScaling ? maxFontSizeMultiplier || fontScale : 1;
        multiplier = Math.min(multiplier, limit);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = `${index}`;
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${multiplier}) !important;
        line-height: calc(${lineHeight} * ${multiplier}) !important;
      }`;
    });
    styleSheet.replaceSync(rules.join("\n"));
  }).observe(document, { subtree: true, childList: true, attributeFilter: ["class"] });
}

/** react-native-web ignores the system font scale, both in text and in `useWindowDimensions`. */
export async function emulateFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  await context.addInitScript(observeTextElements, fontScale);
  await context.route("**/index-*.js", async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    if (!bundle.includes(FONT_SCALE_SOURCE)) {
      throw new Error(`${response.url()} does not contain "${FONT_SCALE_SOURCE}"`);
    }
    const body = bundle.replaceAll(FONT_SCALE_SOURCE, `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
