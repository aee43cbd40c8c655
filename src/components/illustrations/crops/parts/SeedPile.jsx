import { G } from 'react-native-svg';

import OutlinedPath from './OutlinedPath.jsx';
import Stroke from './Stroke.jsx';

/** Three enlarged seeds around the origin. `paths` is the result of `createSeedPile`. */
export default function SeedPile({ paths, fill, outline, markColor, markWidth = 1.6, transform }) {
  return (
    <G transform={transform}>
      <OutlinedPath d={paths.seeds} fill={fill} outline={outline} />
      <Stroke d={paths.marks} color={markColor} width={markWidth} />
    </G>
  );
}
