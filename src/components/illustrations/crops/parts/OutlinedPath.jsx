import { Path } from 'react-native-svg';

/** A filled path whose outline separates it from a pale background or a similar fill. */
export default function OutlinedPath({ d, fill, outline, width = 1 }) {
  return <Path d={d} fill={fill} stroke={outline} strokeWidth={width} strokeLinejoin="round" />;
}
