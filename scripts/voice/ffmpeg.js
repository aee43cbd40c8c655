import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from './runCommand.js';
import { SAMPLE_RATE_HZ } from './samples.js';

const PCM_FILE_NAME = 'samples.pcm';
const PCM_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE_HZ), '-ac', '1'];
const AAC_FORMAT = ['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart'];
/** Omits the encoder version and all metadata, so that equal samples give equal bytes. */
const REPRODUCIBLE_OUTPUT = ['-map_metadata', '-1', '-bitexact'];

/** Removes DC offset and rumble, which would count as signal. Float samples cannot clip. */
const HIGH_PASS_FILTER = 'aformat=sample_fmts=flt,highpass=f=90,highpass=f=90';
/** Prevents a click at either end. Reversing fades the end without knowing the duration. */
const FADE_FILTER = 'afade=d=0.01,areverse,afade=d=0.03,areverse';
const PEAK_LIMIT_FILTER = 'alimiter=limit=-3dB:level=false';

function runFfmpeg(args, directory) {
  return runCommand('ffmpeg', ['-nostdin', '-y', '-loglevel', 'error', ...args], directory);
}

/** Returns the high-pass filtered mono samples of the audio file at `inputPath`. */
export async function decodeSamples(inputPath, temporaryDirectory) {
  const outputArgs = ['-af', HIGH_PASS_FILTER, ...PCM_FORMAT, PCM_FILE_NAME];
  await runFfmpeg(['-i', inputPath, ...outputArgs], temporaryDirectory);
  const bytes = await readFile(path.join(temporaryDirectory, PCM_FILE_NAME));
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

/** Writes `samples` to `outputPath` as AAC-LC. */
export async function encodeSamples(samples, outputPath, temporaryDirectory) {
  await writeFile(path.join(temporaryDirectory, PCM_FILE_NAME), samples);
  const inputArgs = [...PCM_FORMAT, '-i', PCM_FILE_NAME];
  const filterArgs = ['-af', `${FADE_FILTER},${PEAK_LIMIT_FILTER}`];
  const outputArgs = [...AAC_FORMAT, ...REPRODUCIBLE_OUTPUT, outputPath];
  await runFfmpeg([...inputArgs, ...filterArgs, ...outputArgs], temporaryDirectory);
}
