const toFileName = (reportId) => `${reportId}.jpg`;

/** Copies a temporary image into app storage. Returns its file name, or null if the copy fails. */
export async function storeReportImage(files, temporaryUri, reportId) {
  try {
    await files.storeImage(temporaryUri, toFileName(reportId));
    return toFileName(reportId);
  } catch {
    await deleteReportImage(files, toFileName(reportId));
    return null;
  }
}

/** Never rejects: `deleteOrphanedImages` removes a leftover file at the next launch. */
export async function deleteReportImage(files, fileName) {
  if (fileName) await files.deleteImage(fileName).catch(() => {});
}

/** Deletes the images that an interrupted save or delete left without a record. Never rejects. */
export async function deleteOrphanedImages(files, storedIds) {
  const referencedNames = new Set(storedIds.map(toFileName));
  for (const fileName of await files.listImages().catch(() => [])) {
    if (!referencedNames.has(fileName)) await deleteReportImage(files, fileName);
  }
}
