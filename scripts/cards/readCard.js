import path from 'node:path';

import { scanCard } from '../../src/services/scanCard.js';
import { createNodeAdapters } from './nodeAdapters.js';

const imageFiles = process.argv.slice(2);
if (imageFiles.length === 0) {
  console.error('Usage: npm run -s read-card -- IMAGE...');
  process.exit(2);
}

// npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
const workingDirectory = process.env.INIT_CWD ?? process.cwd();

const adapters = await createNodeAdapters();
for (const file of imageFiles) {
  const { outcome, reading } = await scanCard(path.resolve(workingDirectory, file), adapters);
  console.log(JSON.stringify({ file, ...reading, outcome }));
  await adapters.recognizer.waitUntilIdle();
}
await adapters.dispose();
