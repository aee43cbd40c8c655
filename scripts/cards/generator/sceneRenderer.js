import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from '../../findChromium.js';

const STYLESHEET_URL = new URL('./photo.css', import.meta.url);
const KANNADA_FONT_VARIANTS = { 400: '400Regular', 700: '700Bold' };
/** Contains the largest scene. */
const VIEWPORT = { width: 2000, height: 1500 };

async function loadFontFace([weight, variant]) {
  const specifier = `@expo-google-fonts/anek-kannada/${variant}/AnekKannada_${variant}.ttf`;
  const fontData = await readFile(new URL(import.meta.resolve(specifier)), 'base64');
  return `@font-face {
    font-family: 'Anek Kannada';
    font-weight: ${weight};
    src: url(data:font/ttf;base64,${fontData});
  }`;
}

async function loadStylesheet() {
  const fontFaces = await Promise.all(Object.entries(KANNADA_FONT_VARIANTS).map(loadFontFace));
  return fontFaces.join('') + (await readFile(STYLESHEET_URL, 'utf8'));
}

function getSceneHtml(sheet, conditions) {
  const { pitchDegrees, yawDegrees, skewDegrees } = conditions;
  const style = `
    --width: ${sheet.width}px;
    --font: ${conditions.fontFamily};
    --paper: ${conditions.paperColour};
    --transform: rotateX(${pitchDegrees}deg) rotateY(${yawDegrees}deg) rotate(${skewDegrees}deg);
    --shadow-angle: ${conditions.shadowDegrees}deg;
    --shadow-opacity: ${conditions.shadowOpacity};`;
  return `<div class="scene ${conditions.surface}" style="${style}">
    <div class="sheet">${sheet.html}</div>
  </div>`;
}

/**
 * Starts Chromium. `renderScene(sheet, conditions)` resolves to a buffer of `imageType` ('png' or
 * 'jpeg') with `deviceScaleFactor` pixels per CSS pixel.
 */
export async function createSceneRenderer({ deviceScaleFactor, imageType }) {
  const stylesheet = await loadStylesheet();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor });
  await page.setContent(`<!doctype html><style>${stylesheet}</style><body></body>`);
  // Fonts load lazily, and text that is laid out before they load can keep its missing glyphs.
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));

  async function renderScene(sheet, conditions) {
    await page.locator('body').evaluate(
      (body, html) => {
        body.innerHTML = html;
      },
      getSceneHtml(sheet, conditions),
    );
    return page.locator('.scene').screenshot({ type: imageType });
  }

  return { renderScene, dispose: () => browser.close() };
}
