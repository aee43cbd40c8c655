import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const COMMAND_TIMEOUT_MS = 60_000;

const execFileAsync = promisify(execFile);

/** Runs `command` in `directory` and returns its stdout and stderr. Rejects on a non-zero exit. */
export async function runCommand(command, args, directory) {
  const options = { cwd: directory, timeout: COMMAND_TIMEOUT_MS };
  const { stdout, stderr } = await execFileAsync(command, args, options);
  return stdout + stderr;
}
