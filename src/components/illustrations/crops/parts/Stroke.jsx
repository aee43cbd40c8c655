import { Path } from 'react-native-svg';

/** An unfilled path with round caps and joins. */
export default function Stroke({ d, color, width }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
