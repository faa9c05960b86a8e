import { expect } from '@playwright/test';
import { test, visitStates } from './fixtures';
import { SCREENS } from './screens';

// The longest words on the narrowest phone, with normal and with large text. LAYOUT_VARIANTS adds others.
const VARIANTS = [
  { language: 'de', locale: 'de-DE', viewport: { width: 320, height: 568 }, fontSize: 16 },
  { language: 'ru', locale: 'ru-RU', viewport: { width: 320, height: 568 }, fontSize: 24 },
  ...JSON.parse(process.env.LAYOUT_VARIANTS ?? '[]'),
];

/** Runs in the page. Returns the visible texts that are cut off or that leave the window. Free text scrolls in its input. */
function findClippedTexts() {
  const isInHorizontalList = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement));
  return [...document.querySelectorAll('[dir]:not(input), input[inputmode=decimal], input[inputmode=numeric]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const leavesWindow = (left < -1 || right > innerWidth + 1) && !isInHorizontalList(element);
      return leavesWindow || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.textContent || element.value);
}

for (const { language, fontSize, ...contextOptions } of VARIANTS) {
  test.describe(`in ${language} at ${contextOptions.viewport.width} points with ${fontSize}-pixel text`, () => {
    test.use(contextOptions);
    for (const [name, screen] of Object.entries(SCREENS)) {
      test(`${name} clips no text`, async ({ app, page, openScreen }, testInfo) => {
        const client = await page.context().newCDPSession(page);
        await client.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
        await openScreen(screen, language);
        await visitStates(app, screen, language, async (stateIndex) => {
          await page.screenshot({ path: testInfo.outputPath(`${stateIndex}.png`) });
          // A member's name may end in an ellipsis.
          expect
            .soft((await page.evaluate(findClippedTexts)).filter((text) => !text.includes('long name')))
            .toEqual([]);
        });
      });
    }
  });
}
