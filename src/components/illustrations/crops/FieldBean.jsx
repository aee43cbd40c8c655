import { G, Path } from 'react-native-svg';

import { createEllipse, repeatAlongCurves } from './parts/geometry.js';
import OutlinedPath from './parts/OutlinedPath.jsx';
import { PALETTE } from './parts/palette.js';
import PeaFlower from './parts/PeaFlower.jsx';
import SeedPile from './parts/SeedPile.jsx';
import { createSeedPile } from './parts/shapes.js';
import Stroke from './parts/Stroke.jsx';

const POD_SEEDS = repeatAlongCurves(createEllipse(4.6, 3.6), ['M21 17Q12 29 16 42'], { count: 4 });
const SEEDS = createSeedPile(createEllipse(5.2, 6.8), 'M-1.2 -4.8Q-4.3 -2.5 -3.3 2');

/** A broad, flat field bean pod, white flowers and pale green seeds with a white rim. */
export default function FieldBean() {
  return (
    <G>
      <Stroke d="M22 3L27 8Q37 22 50 27" color={PALETTE.stem} width={2} />
      <OutlinedPath
        d="M27 8C8 10 2 32 9 46Q13 53 21 54L24 58L23 52C28 40 20 33 27 22Q31 14 27 8Z"
        fill={PALETTE.leafLight}
        outline={PALETTE.leafDark}
        width={1.3}
      />
      <Path d={POD_SEEDS} fill={PALETTE.greenPale} />
      <PeaFlower
        transform="translate(41 11) rotate(15)"
        fill={PALETTE.white}
        accent={PALETTE.grey}
      />
      <PeaFlower
        transform="translate(54 22) rotate(40) scale(0.9)"
        fill={PALETTE.white}
        accent={PALETTE.grey}
      />
      <SeedPile
        paths={SEEDS}
        fill={PALETTE.greenPale}
        outline={PALETTE.leaf}
        markColor={PALETTE.white}
        markWidth={2}
        transform="translate(45 49) scale(1.15)"
      />
    </G>
  );
}
