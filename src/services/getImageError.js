const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
const ALLOWED_MIME_TYPES = ['image/jpeg', 'image/jpg', 'image/png'];

/** The whole image is decoded before it is resized, at 4 bytes a pixel. */
const MAX_PIXEL_COUNT = 52_000_000;

/** Resolves the string key of the reason to refuse a picked image, or null. */
export async function getImageError({ uri, mimeType, width, height }, files) {
  // Without a type from the picker, decoding decides.
  if (mimeType && !ALLOWED_MIME_TYPES.includes(mimeType)) return 'upload.wrongType';
  if ((await files.getFileSize(uri)) > MAX_IMAGE_BYTES) return 'upload.tooLarge';
  return width * height > MAX_PIXEL_COUNT ? 'upload.tooManyPixels' : null;
}
