export function delay(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}
