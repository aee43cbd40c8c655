import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../runExpo.js';

const OUTPUT_DIRECTORY = 'build/release';
const MAX_BYTECODE_MB = 4.5;
const MAX_ASSETS_MB = 5;
const PREVIEW_SOURCE = /^\/?(dev|test)\/|tesseract|react-native-web\//;

const readJson = (name) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, name), 'utf8'));
const getSizeMb = (name) => statSync(path.join(OUTPUT_DIRECTORY, name)).size / 1e6;

/** Exports both Hermes bundles and returns `[description, hasPassed]` for each check. */
export function checkBundles() {
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  const { fileMetadata } = readJson('metadata.json');

  return ['android', 'ios'].flatMap((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    const { sources } = readJson(`${bundle}.map`);
    const bytecodeMb = getSizeMb(bundle);
    const assetsMb = assets.reduce((total, asset) => total + getSizeMb(asset.path), 0);
    return [
      [`${platform}: the bundle holds the app`, sources.includes('/src/App.jsx')],
      [`${platform}: no preview or test code`, !sources.some((name) => PREVIEW_SOURCE.test(name))],
      [
        `${platform}: bytecode is ${bytecodeMb.toFixed(2)} of ${MAX_BYTECODE_MB} MB`,
        bundle.endsWith('.hbc') && bytecodeMb < MAX_BYTECODE_MB,
      ],
      [
        `${platform}: assets are ${assetsMb.toFixed(2)} of ${MAX_ASSETS_MB} MB`,
        assetsMb < MAX_ASSETS_MB,
      ],
    ];
  });
}
