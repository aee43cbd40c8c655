// Checks the privacy settings and size budgets of a release, without a native SDK.
import { checkBundles } from './checkBundles.js';
import { checkNativeProjects } from './checkNativeProjects.js';

const results = [...checkNativeProjects(), ...checkBundles()];

for (const [description, hasPassed] of results) {
  console.log(`${hasPassed ? 'ok  ' : 'FAIL'} ${description}`);
  if (!hasPassed) process.exitCode = 1;
}
