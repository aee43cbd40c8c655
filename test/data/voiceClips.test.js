import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import crops from '../../src/data/crops.json' with { type: 'json' };
import { FERTILIZERS } from '../../src/data/fertilizers.js';
import { VOICE_CLIPS } from '../../src/data/voice/clips.js';
import { NAME_CLIPS } from '../../src/data/voice/names.js';
import { NUMBER_CLIPS } from '../../src/data/voice/numbers.js';
import { PHRASE_CLIPS } from '../../src/data/voice/phrases.js';
import { PROMPT_CLIPS } from '../../src/data/voice/prompts.js';

const CLIP_DIRECTORY = path.join(__dirname, '../../assets/voice');
const ASCII_SNAKE_CASE = /^[a-z][a-z0-9_]*$/;
const INDEX_ENTRY = /(\w+): require\('(.+)'\)/g;

const clipIds = Object.keys(VOICE_CLIPS);
const clipFileNames = readdirSync(CLIP_DIRECTORY).filter((name) => name.endsWith('.m4a'));

function getClipIdsWithPrefix(prefix) {
  return new Set(clipIds.filter((clipId) => clipId.startsWith(prefix)));
}

describe('clip table', () => {
  test('has only ids that are valid Android resource names', () => {
    expect(clipIds.filter((clipId) => !ASCII_SNAKE_CASE.test(clipId))).toEqual([]);
  });

  test('defines each id in one file only', () => {
    const definedIds = [NUMBER_CLIPS, NAME_CLIPS, PHRASE_CLIPS, PROMPT_CLIPS].flatMap(Object.keys);

    expect(definedIds).toEqual(clipIds);
  });

  test('has 123 number clips', () => {
    expect(Object.keys(NUMBER_CLIPS)).toHaveLength(123);
  });

  test('has one clip for each crop species', () => {
    const expectedIds = crops.map((crop) => `crop_${crop.speciesId}`);

    expect(getClipIdsWithPrefix('crop_')).toEqual(new Set(expectedIds));
  });

  test('has one clip for each crop variant', () => {
    const expectedIds = crops.filter((crop) => crop.variantKn).map((crop) => `variant_${crop.id}`);

    expect(getClipIdsWithPrefix('variant_')).toEqual(new Set(expectedIds));
  });

  test('has one clip for each fertilizer', () => {
    const expectedIds = FERTILIZERS.map((fertilizer) => `fertilizer_${fertilizer.id}`);

    expect(getClipIdsWithPrefix('fertilizer_')).toEqual(new Set(expectedIds));
  });
});

describe('clip files', () => {
  test('match the table one to one', () => {
    const expectedFileNames = clipIds.map((clipId) => `${clipId}.m4a`);

    expect(new Set(clipFileNames)).toEqual(new Set(expectedFileNames));
  });

  test('are each required under their own id in index.js', () => {
    const source = readFileSync(path.join(CLIP_DIRECTORY, 'index.js'), 'utf8');
    const entries = [...source.matchAll(INDEX_ENTRY)].map(([, clipId, file]) => [clipId, file]);

    expect(new Map(entries)).toEqual(new Map(clipIds.map((clipId) => [clipId, `./${clipId}.m4a`])));
  });

  test('total less than 3 MB', () => {
    const fileSizes = clipFileNames.map((name) => statSync(path.join(CLIP_DIRECTORY, name)).size);

    expect(fileSizes.reduce((sum, size) => sum + size)).toBeLessThan(3_000_000);
  });
});
