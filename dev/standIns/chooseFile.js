/** Opens the browser's file dialog. Resolves the chosen `File`, or null on cancel. */
export function chooseFile(accept) {
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, { type: 'file', accept, hidden: true });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}
