// Bands that could stand in for gear that doesn't fit.
import { sortedBy } from '../base/lists';
import { intersectRanges, subtractRanges, totalWidthKhz } from '../base/ranges';
import { gearItemFrom, type CatalogBlock } from '../gear/catalogue';
import type { GearItem } from '../gear/gearItem';
import { isBarredInUs } from '../gear/usStanding';
import { isInside } from './airwaves';
import { dialOf } from './dial';
import type { Group, Scene } from './scene';

/** Spectrum of each rank counts this much less than the one before. */
const RANK_DISCOUNT = 0.6;

export function rentalOf(block: CatalogBlock, { item }: Group, quantity: number): GearItem {
  const rental = gearItemFrom(block, {
    id: `${item.id}>${block.id}`,
    createdAt: item.createdAt,
    kind: item.kind,
    quantity,
  });
  return { ...rental, cameraHop: item.cameraHop };
}

/** Current US bands of the same series, and then of the maker's like series, that reach allowed spectrum which the group can't. */
export function otherBandsFor(
  group: Group,
  { airwaves, groups }: Scene,
  catalogue: readonly CatalogBlock[],
): CatalogBlock[][] {
  const { block: own, kind } = group.item;
  const allowed = airwaves.stretches.filter((stretch) => !isInside(stretch));
  const ownKhz = group.room.flatMap(({ rangesKhz }) => rangesKhz);
  const contestedKhz = groups.flatMap(({ room }) => room.flatMap(({ rangesKhz }) => rangesKhz));
  // What no other gear wants counts twice.
  const worthOf = (block: CatalogBlock): number =>
    allowed.reduce((sum, { rangesKhz, rank }) => {
      const tuned = intersectRanges(block.rangesKhz, rangesKhz);
      const widthKhz = totalWidthKhz([
        ...subtractRanges(tuned, ownKhz),
        ...subtractRanges(tuned, contestedKhz),
      ]);
      return sum + widthKhz * RANK_DISCOUNT ** rank;
    }, 0);
  const isLike = (block: CatalogBlock): boolean =>
    block.maker === own.maker &&
    block.currentInUs &&
    block.extent === 'tuning' &&
    (block.kind === 'both' || block.kind === kind);
  const useful = catalogue.filter(
    (block) => isLike(block) && !isBarredInUs({ block, usCompliant: false }) && worthOf(block) > 0,
  );
  const isPlannable = (block: CatalogBlock): boolean => dialOf(rentalOf(block, group, 1)).kind !== 'channels';
  return [
    sortedBy(
      useful.filter(({ series }) => series === own.series),
      (block) => [-worthOf(block)],
    ),
    sortedBy(
      useful.filter((block) => block.series !== own.series && isPlannable(block)),
      (block) => [
        Number(block.modulation !== own.modulation),
        -worthOf(block),
        totalWidthKhz(block.rangesKhz),
      ],
    ),
  ];
}
