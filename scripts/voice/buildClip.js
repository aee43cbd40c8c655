import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { synthesizeSegments } from './festival.js';
import { decodeSamples, encodeSamples } from './ffmpeg.js';
import { buildSegments } from './prosody.js';
import { assertAudible, normalizeLevel, trimPauses } from './samples.js';

async function synthesizeSamples(text, temporaryDirectory) {
  const segments = buildSegments(text);
  const wavePath = await synthesizeSegments(segments, temporaryDirectory);
  return trimPauses(await decodeSamples(wavePath, temporaryDirectory), segments);
}

/** Writes one clip to `outputPath`: from `recordingPath` if that file exists, else from `text`. */
export async function buildClip({ text, recordingPath, outputPath }) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'bogase-voice-'));
  try {
    const samples = existsSync(recordingPath)
      ? await decodeSamples(recordingPath, temporaryDirectory)
      : await synthesizeSamples(text, temporaryDirectory);
    assertAudible(samples);
    await encodeSamples(normalizeLevel(samples), outputPath, temporaryDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
