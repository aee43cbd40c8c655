/** An in-memory AsyncStorage. Tests read and write `entries` directly. */
export function createFakeStorage() {
  const entries = new Map();
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    setItem: async (key, value) => entries.set(key, value),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
    removeItem: async (key) => entries.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}

export function storeReports({ storage, files }, reports) {
  for (const report of reports) {
    storage.entries.set(`report:${report.id}`, JSON.stringify(report));
    if (report.imageUri) files.imageNames.add(report.imageUri);
  }
  storage.entries.set('reports', JSON.stringify(reports.map((report) => report.id)));
}

export function getStoredReports(storage) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith('report:'))
    .map(([, text]) => JSON.parse(text));
}
