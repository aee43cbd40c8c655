import { Path, Svg } from 'react-native-svg';

const HEIGHT = 96;

/** Hills and a ploughed field, stretched to the width of the parent. */
export default function FieldPicture() {
  return (
    <Svg aria-hidden width="100%" height={HEIGHT} viewBox="0 0 360 96" preserveAspectRatio="none">
      <Path d="M0 24Q80-12 180 16T360 6V96H0Z" fill="#0B4523" />
      <Path d="M0 52Q180 14 360 50V96H0Z" fill="#166534" />
      <Path
        d="M118 42L10 80M142 40L78 80M168 39L146 80M196 39L202 80M226 40L268 80M254 42L340 80"
        stroke="#0B4523"
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
