import Stroke from './Stroke.jsx';

const OUTLINE_WIDTH = 0.9;

/** Outlined round grains, one for each `DOT` in `d`. */
export default function Grains({ d, diameter, fill, outline }) {
  return (
    <>
      <Stroke d={d} color={outline} width={diameter + 2 * OUTLINE_WIDTH} />
      <Stroke d={d} color={fill} width={diameter} />
    </>
  );
}
