import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from './runCommand.js';

const SCRIPT_FILE_NAME = 'utterance.scm';
const WAVE_FILE_NAME = 'utterance.wav';
const DIPHONE_DIAGNOSTIC = /^.*diphone.*$/gim;

/** Formats `(phone duration (offset pitch))` in seconds, with the pitch target at the midpoint. */
function formatSegment({ phone, durationMs, pitchHz }) {
  const seconds = durationMs / 1000;
  if (pitchHz === null) return `(${phone} ${seconds})`;
  return `(${phone} ${seconds} (${seconds / 2} ${pitchHz}))`;
}

function formatScript(segments) {
  const utterance = `(Utterance Segments (${segments.map(formatSegment).join(' ')}))`;
  return [
    '(voice_telugu_NSK_diphone)',
    `(utt.save.wave (utt.synth ${utterance}) "${WAVE_FILE_NAME}" 'riff)`,
  ].join('\n');
}

/** Festival substitutes silence for a missing diphone and exits with 0, so only `output` tells. */
export function assertNoMissingDiphone(output) {
  const diagnostics = output.match(DIPHONE_DIAGNOSTIC);
  if (diagnostics) throw new Error(`Missing diphone: ${diagnostics.join('; ')}`);
}

/** Synthesizes `segments` to a WAV file in `temporaryDirectory` and returns the file's path. */
export async function synthesizeSegments(segments, temporaryDirectory) {
  await writeFile(path.join(temporaryDirectory, SCRIPT_FILE_NAME), formatScript(segments));
  const output = await runCommand('festival', ['--batch', SCRIPT_FILE_NAME], temporaryDirectory);
  assertNoMissingDiphone(output);
  return path.join(temporaryDirectory, WAVE_FILE_NAME);
}
