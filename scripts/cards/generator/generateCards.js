import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { degradePhoto } from './degradePhoto.js';
import { planCards } from './planCards.js';
import { createSceneRenderer } from './sceneRenderer.js';

const RENDERER_OPTIONS = { deviceScaleFactor: 2, imageType: 'jpeg' };

/** Writes the photos of `seed` and their expected.json to `outputDirectory`. */
export async function generateCards(seed, outputDirectory) {
  const cards = planCards(seed);
  await mkdir(outputDirectory, { recursive: true });

  const renderer = await createSceneRenderer(RENDERER_OPTIONS);
  try {
    for (const { name, sheet, conditions } of cards) {
      const scene = await renderer.renderScene(sheet, conditions);
      await writeFile(path.join(outputDirectory, name), await degradePhoto(scene, conditions));
    }
  } finally {
    await renderer.dispose();
  }

  const entries = cards.map(({ name, expected }) => ({ name, expected }));
  await writeFile(path.join(outputDirectory, 'expected.json'), JSON.stringify(entries, null, 2));
}
