import { Path, Svg } from 'react-native-svg';
import { colors, pictureSizes } from '../../constants/theme.js';
import { GUNTAS_PER_ACRE } from '../../domain/dose/area.js';

const ROW_COUNT = 5;
const CELL_PITCH = 10;
const CELL_SIZE = 8;
const BLOCK_GAP = 6;
const MAX_BLOCK_COUNT = 5;

/** Returns one path of `cellCount` cells, laid out column by column. */
function buildCellsPath(cellCount) {
  let path = '';
  for (let index = 0; index < cellCount; index += 1) {
    const x =
      Math.floor(index / ROW_COUNT) * CELL_PITCH + Math.floor(index / GUNTAS_PER_ACRE) * BLOCK_GAP;
    const y = (index % ROW_COUNT) * CELL_PITCH;
    path += `M${x} ${y}h${CELL_SIZE}v${CELL_SIZE}h-${CELL_SIZE}z`;
  }
  return path;
}

/** Draws an area as a block of 40 cells per acre. Above `MAX_BLOCK_COUNT` acres, nothing. */
export default function LandPicture({ areaGuntas }) {
  const blockCount = Math.ceil(areaGuntas / GUNTAS_PER_ACRE);
  if (blockCount > MAX_BLOCK_COUNT) return null;

  const filledCount = Math.ceil(areaGuntas);
  const cellCount = blockCount * GUNTAS_PER_ACRE;
  const width = (cellCount / ROW_COUNT) * CELL_PITCH + (blockCount - 1) * BLOCK_GAP;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={pictureSizes.medium}
      viewBox={`0 0 ${width} ${ROW_COUNT * CELL_PITCH}`}
    >
      <Path d={buildCellsPath(cellCount)} fill={colors.primaryBorder} />
      <Path d={buildCellsPath(filledCount)} fill={colors.land} />
    </Svg>
  );
}
