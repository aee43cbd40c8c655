import { format } from 'node:util';

const messages = [];

for (const method of ['log', 'info', 'warn', 'error']) {
  console[method] = (...parts) => messages.push(`console.${method}: ${format(...parts)}`);
}

afterEach(() => {
  const output = messages.splice(0).join('\n');
  if (output) throw new Error(`Unexpected console output:\n${output}`);
});
