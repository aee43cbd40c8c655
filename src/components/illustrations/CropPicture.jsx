import { memo } from 'react';
import { Rect, Svg } from 'react-native-svg';
import { colors, pictureSizes } from '../../constants/theme.js';
import { CROP_DRAWINGS } from './crops/index.js';

/** The drawing of a species on a tinted tile. `size` is a key of `pictureSizes`. */
export default memo(function CropPicture({ speciesId, size = 'medium' }) {
  const Drawing = CROP_DRAWINGS[speciesId];
  return (
    <Svg aria-hidden width={pictureSizes[size]} height={pictureSizes[size]} viewBox="-4 -4 72 72">
      <Rect x={-4} y={-4} width={72} height={72} rx={16} fill={colors.primaryWash} />
      <Drawing />
    </Svg>
  );
});
