import { memo } from 'react';
import { Path, Svg, Text } from 'react-native-svg';
import { pictureSizes } from '../../constants/theme.js';

/** The label of each bag. Bags are printed in Latin letters whatever the buyer's language. */
const BAG_LABELS = {
  urea: { text: 'UREA', color: '#1D4ED8' },
  dap: { text: 'DAP', color: '#374151' },
  mop: { text: 'MOP', color: '#B91C1C' },
  ssp: { text: 'SSP', color: '#92400E' },
  npk_10_26_26: { text: '10:26:26', color: '#166534' },
  npk_20_20_0_13: { text: '20:20:0', color: '#0F766E' },
  npk_17_17_17: { text: '17:17:17', color: '#6D28D9' },
  npk_19_19_19: { text: '19:19:19', color: '#A21CAF' },
  npk_15_15_15: { text: '15:15:15', color: '#BE185D' },
  npk_12_32_16: { text: '12:32:16', color: '#C2410C' },
  zinc_sulphate: { text: 'ZINC', color: '#0E7490' },
  borax: { text: 'BORAX', color: '#A16207' },
  ferrous_sulphate: { text: 'IRON', color: '#4D7C0F' },
  gypsum: { text: 'GYPSUM', color: '#57534E' },
};

const MAX_LARGE_TEXT_LENGTH = 4;

/** `size` is a key of `pictureSizes`. */
export default memo(function FertilizerBag({ fertilizerId, size = 'medium' }) {
  const { text, color } = BAG_LABELS[fertilizerId];
  return (
    <Svg aria-hidden width={pictureSizes[size]} height={pictureSizes[size]} viewBox="0 0 52 52">
      <Path
        d="M7 3H45L43 10C47 20 47 36 44 44L46 49H6L8 44C5 36 5 20 9 10Z"
        fill="#FFFFFF"
        stroke="#94A3B8"
        strokeWidth={1.3}
        strokeLinejoin="round"
      />
      <Path d="M11 9H41" stroke="#94A3B8" strokeDasharray="2 2" />
      <Path d="M6.7 19H45.3Q46.4 28 45.6 37H6.4Q5.6 28 6.7 19Z" fill={color} />
      <Text
        x={26}
        y={text.length > MAX_LARGE_TEXT_LENGTH ? 31 : 32}
        textAnchor="middle"
        fontFamily="sans-serif"
        fontSize={text.length > MAX_LARGE_TEXT_LENGTH ? 7.5 : 11}
        fontWeight="bold"
        fill="#FFFFFF"
      >
        {text}
      </Text>
    </Svg>
  );
});
