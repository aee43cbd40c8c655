import { memo } from 'react';
import { G, Path, Rect, Svg } from 'react-native-svg';

const ASPECT_RATIO = 120 / 100;

/** A tilted soil card between the corner marks of a viewfinder. */
export default memo(function SoilCardPicture({ width, cornerColor }) {
  return (
    <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox="0 0 120 100">
      <G transform="rotate(4 60 50)" fill="none" strokeLinecap="round">
        <Path
          d="M5 24V15Q5 9 11 9H21M99 9H109Q115 9 115 15V24M115 76V85Q115 91 109 91H99M21 91H11Q5 91 5 85V76"
          stroke={cornerColor}
          strokeWidth={3}
        />
        <Rect x={13} y={16} width={94} height={68} rx={6} fill="#FFFFFF" />
        <Rect x={19} y={22} width={82} height={9} rx={2} fill="#BBF7D0" />
        <Path d="M21 39H47M21 48H54M21 57H50M21 66H56M21 75H44" stroke="#CBD5E1" strokeWidth={4} />
        <Path d="M65 39H76M65 48H76M65 57H76M65 66H76M65 75H76" stroke="#475569" strokeWidth={5} />
        <Path d="M86 39H98M86 75H98" stroke="#4ADE80" strokeWidth={7} />
        <Path d="M86 48H98M86 57H98" stroke="#FB923C" strokeWidth={7} />
        <Path d="M86 66H98" stroke="#FDE047" strokeWidth={7} />
      </G>
    </Svg>
  );
});
