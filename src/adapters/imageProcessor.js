import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const imageProcessor = {
  /**
   * Resolves `{ uri, width, height }` of a temporary JPEG without metadata: upright, at most
   * `maxSide` pixels long, then rotated clockwise by `rotation` degrees.
   */
  async transformImage(uri, { maxSide, rotation, quality }) {
    const context = ImageManipulator.manipulate(uri);
    let original;
    let result;
    try {
      original = await context.renderAsync();
      // `resize` also enlarges.
      if (Math.max(original.width, original.height) > maxSide) {
        context.resize(original.width > original.height ? { width: maxSide } : { height: maxSide });
      }
      if (rotation !== 0) context.rotate(rotation);
      result = await context.renderAsync();
      return await result.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      [result, original, context].forEach((nativeObject) => nativeObject?.release());
    }
  },
};
