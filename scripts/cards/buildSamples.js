// Usage: npm run build:samples
// Renders the sample images of the browser preview into dev/samples.
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { SCAN_CONDITIONS } from './generator/conditions.js';
import { degradePhoto } from './generator/degradePhoto.js';
import { OXIDE_LABELS } from './generator/layouts/labels.js';
import { renderLaboratoryTable } from './generator/layouts/laboratory.js';
import { renderLriPanel } from './generator/layouts/lri.js';
import { renderNationalCard } from './generator/layouts/national.js';
import { drawInvoice } from './generator/layouts/unrelated.js';
import { createLriRows } from './generator/lriRows.js';
import { createMeasuredRows } from './generator/measuredRows.js';
import { createRandom } from './generator/random.js';
import { createSceneRenderer } from './generator/sceneRenderer.js';

const OUTPUT_DIRECTORY = new URL('../../dev/samples/', import.meta.url);
const RENDERER_OPTIONS = { deviceScaleFactor: 1.75, imageType: 'png' };

const DETAILS = {
  farmerName: 'Gowramma T.',
  village: 'Kempanadoddi',
  surveyNumber: '142/3',
  date: '12/06/2026',
};

const CLEAR_ROWS = createMeasuredRows({ ph: '6.8', oc: '0.42', n: '250', p: '30', k: '400' });
const CLEAR_DESIGN = {
  columns: ['serial', 'label', 'value', 'unit', 'remark'],
  labels: OXIDE_LABELS,
  className: 'ruled',
};

const LRI_ROWS = createLriRows({
  ph: '5.5-6.0',
  ec: '<2',
  oc: '0.25-0.5',
  n: '140-280',
  p: '23-57',
  k: '145-337',
  s: '<10',
  zn: '>0.6',
  b: '<0.5',
  fe: '>4.5',
  mn: '>1.0',
  cu: '>0.2',
});

const ELEMENTAL_VALUES = {
  ph: '7.40',
  ec: '0.31',
  oc: '0.62',
  n: '315.00',
  p: '18.00',
  k: '96.00',
  s: '14.20',
  zn: '0.38',
  b: '0.74',
  fe: '8.60',
  mn: '5.30',
  cu: '0.92',
};
const ELEMENTAL_ROWS = createMeasuredRows(ELEMENTAL_VALUES, { isElemental: true });

const SIDEWAYS_CONDITIONS = {
  fontFamily: 'sans-serif',
  paperColour: '#f5f1e4',
  surface: 'wood',
  skewDegrees: 3,
  pitchDegrees: 6,
  yawDegrees: -4,
  shadowDegrees: 60,
  shadowOpacity: 0.2,
  orientationDegrees: 90,
  blurSigma: 0.6,
  noiseAmplitude: 3,
  jpegQuality: 60,
};

function compressPng(image) {
  return sharp(image).png({ palette: true }).toBuffer();
}

async function renderSamples({ renderScene }) {
  const renderScan = async (sheet) => compressPng(await renderScene(sheet, SCAN_CONDITIONS));
  const sidewaysScene = await renderScene(
    renderNationalCard(ELEMENTAL_ROWS, DETAILS),
    SIDEWAYS_CONDITIONS,
  );
  return {
    'clear-card.png': await renderScan(renderLaboratoryTable(CLEAR_ROWS, DETAILS, CLEAR_DESIGN)),
    'lri-card.png': await renderScan(renderLriPanel(LRI_ROWS, DETAILS)),
    'sideways-photo.jpg': await degradePhoto(sidewaysScene, SIDEWAYS_CONDITIONS),
    'unrelated-page.png': await renderScan(drawInvoice(createRandom('samples'), DETAILS)),
  };
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const renderer = await createSceneRenderer(RENDERER_OPTIONS);
try {
  for (const [name, image] of Object.entries(await renderSamples(renderer))) {
    await writeFile(new URL(name, OUTPUT_DIRECTORY), image);
    console.log(`${name}: ${image.length} bytes`);
  }
} finally {
  await renderer.dispose();
}
