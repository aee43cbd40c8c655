import { expect } from '@playwright/test';
import { MAX_FONT_SCALE } from '../../../src/constants/theme.js';
import { findLayoutFaults } from './findLayoutFaults.js';
import { test } from './fixtures.js';

const DISPLAYS = {
  '360x800': { viewport: { width: 360, height: 800 }, fontScale: 1 },
  '320x640': { viewport: { width: 320, height: 640 }, fontScale: 1 },
  '320x640-large-text': { viewport: { width: 320, height: 640 }, fontScale: MAX_FONT_SCALE },
};
const ANIMATION_MS = 400;

/** Runs in the page, which has no system font scale. Discs, headers and charts do not scale. */
function scaleText(fontScale) {
  for (const element of document.querySelectorAll('[dir]:not([data-scaled])')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    const isFixed = element.parentElement.closest(
      '[aria-hidden=true], [data-testid=header], [data-testid=trend-chart]',
    );
    if (isFixed || !fontFamily.includes('Anek')) continue;
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * fontScale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * fontScale}px`;
  }
}

/** Runs in the page. */
function getHiddenHeight() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

/** Repeats, because a virtualized list renders more rows as the viewport grows. */
async function growViewportToContent(page) {
  const hiddenHeight = await page.evaluate(getHiddenHeight);
  if (hiddenHeight === 0) return;
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + hiddenHeight });
  await page.waitForTimeout(ANIMATION_MS);
  await growViewportToContent(page);
}

function createCapture(page, outputDirectory, { viewport, fontScale }) {
  async function saveScreenshot(name) {
    await page.waitForTimeout(ANIMATION_MS);
    await page.evaluate(scaleText, fontScale);
    await page.screenshot({ path: `${outputDirectory}/${name}.png` });
    expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
  }

  /** With `isLong`, also saves the screen at the height of its scrolling content. */
  return async function capture(name, { isLong } = {}) {
    await saveScreenshot(name);
    if (!isLong) return;
    await growViewportToContent(page);
    await saveScreenshot(`${name}-full`);
    await page.setViewportSize(viewport);
  };
}

/** Runs `captureStates({ app, page, capture, outputDirectory })` in each language and display. */
export function defineScreenshots(title, captureStates) {
  for (const language of ['en', 'kn']) {
    for (const [displayName, display] of Object.entries(DISPLAYS)) {
      const variantName = `${language}-${displayName}`;
      const outputDirectory = `build/screenshots/${variantName}`;
      test.describe(variantName, () => {
        test.use({ language, viewport: display.viewport });
        test(title, ({ app, page }) =>
          captureStates({
            app,
            page,
            outputDirectory,
            capture: createCapture(page, outputDirectory, display),
          }),
        );
      });
    }
  }
}
