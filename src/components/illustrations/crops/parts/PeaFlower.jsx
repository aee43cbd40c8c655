import { G, Path } from 'react-native-svg';

import OutlinedPath from './OutlinedPath.jsx';

/** A legume flower centred on the origin. `accent` colours its keel and its outline. */
export default function PeaFlower({ transform, fill, accent }) {
  return (
    <G transform={transform}>
      <OutlinedPath d="M0 4C-11 3 -9 -10 0 -6.5C9 -10 11 3 0 4Z" fill={fill} outline={accent} />
      <Path d="M0 -2C-5 1 -4 7 0 8C4 7 5 1 0 -2Z" fill={accent} />
    </G>
  );
}
