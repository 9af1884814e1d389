/** A larger group uses smaller slimes and longer rows. */
const MAX_SMALL_GROUP_SIZES = { narrow: 4, regular: 9 };
const MIN_REGULAR_WINDOW_WIDTH = 360;
const DENSITIES = {
  small: { scale: 3, maxColumnCount: 5 },
  large: { scale: 2, maxColumnCount: 7 },
};

const USABLE_WIDTH_PERCENT = 90;
const MAX_COLUMN_WIDTH_PERCENT = 24;

interface GroupPosition {
  /** The slime's center, from the left edge. */
  leftPercent: number;
  /** 0 is the front row. */
  rowIndex: number;
}

interface GroupLayout {
  scale: number;
  rowCount: number;
  positions: GroupPosition[];
}

/** Odd rows hold one slime less, so that each face shows between the two slimes in front of it. */
function listPositions(slimeCount: number, columnCount: number): GroupPosition[] {
  const columnWidth = Math.min(USABLE_WIDTH_PERCENT / columnCount, MAX_COLUMN_WIDTH_PERCENT);
  const positions: GroupPosition[] = [];

  for (let rowIndex = 0; positions.length < slimeCount; rowIndex++) {
    const slotCount = columnCount - (rowIndex % 2);
    const offsets = Array.from({ length: slotCount }, (_, index) => index - (slotCount - 1) / 2);
    offsets.sort((first, second) => Math.abs(first) - Math.abs(second) || first - second);
    positions.push(
      ...offsets.map((offset) => ({ leftPercent: 50 + offset * columnWidth, rowIndex })),
    );
  }
  return positions.slice(0, slimeCount);
}

/** Arranges `slimeCount` slimes in rows, from the front and from the center outward. */
export function calculateGroupLayout(slimeCount: number, windowWidth: number): GroupLayout {
  const widthClass = windowWidth < MIN_REGULAR_WINDOW_WIDTH ? 'narrow' : 'regular';
  const { scale, maxColumnCount } =
    slimeCount <= MAX_SMALL_GROUP_SIZES[widthClass] ? DENSITIES.small : DENSITIES.large;
  const columnCount =
    slimeCount <= maxColumnCount
      ? slimeCount
      : Math.min(Math.floor(slimeCount / 2) + 1, maxColumnCount);
  const positions = listPositions(slimeCount, columnCount);
  return { scale, positions, rowCount: (positions.at(-1)?.rowIndex ?? 0) + 1 };
}
