// Bands that could stand in for gear that doesn't fit.
import { groupsOf, sortedBy } from '../base/lists';
import { intersectRanges, subtractRanges, totalWidthKhz } from '../base/ranges';
import { gearItemFrom, type CatalogBlock } from '../gear/catalogue';
import type { GearItem } from '../gear/gearItem';
import { profileOf } from '../gear/profiles';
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

/** Picks the bands that are worth planning in a group's place, likeliest first. */
type BandPicker = (group: Group, scene: Scene, catalogue: readonly CatalogBlock[]) => CatalogBlock[];

interface Candidate {
  block: CatalogBlock;
  worth: number;
}

/** Those of the bands that are current in the US, and reach allowed spectrum which the group can't. */
function candidatesAmong(
  blocks: readonly CatalogBlock[],
  group: Group,
  { airwaves, groups }: Scene,
): Candidate[] {
  const allowed = airwaves.stretches.filter((stretch) => !isInside(stretch));
  const ownKhz = group.room.flatMap(({ rangesKhz }) => rangesKhz);
  const contestedKhz = groups.flatMap(({ room }) => room.flatMap(({ rangesKhz }) => rangesKhz));
  // What no other gear wants counts twice.
  const gains = groupsOf(allowed, ({ rank }) => rank).map((alike) => {
    const rangesKhz = alike.flatMap((stretch) => stretch.rangesKhz);
    return {
      weight: RANK_DISCOUNT ** alike[0].rank,
      rangesKhz: [...subtractRanges(rangesKhz, ownKhz), ...subtractRanges(rangesKhz, contestedKhz)],
    };
  });
  const worthOf = (block: CatalogBlock): number =>
    gains.reduce(
      (sum, { weight, rangesKhz }) =>
        sum + weight * totalWidthKhz(intersectRanges(block.rangesKhz, rangesKhz)),
      0,
    );
  const isLike = (block: CatalogBlock): boolean =>
    block.currentInUs &&
    block.extent === 'tuning' &&
    (block.kind === 'both' || block.kind === group.item.kind) &&
    !isBarredInUs({ block, usCompliant: false });
  return blocks
    .filter(isLike)
    .map((block) => ({ block, worth: worthOf(block) }))
    .filter(({ worth }) => worth > 0);
}

const isPlannable = (block: CatalogBlock, group: Group): boolean =>
  dialOf(rentalOf(block, group, 1)).kind !== 'channels';

/** Two bands of the same series, and then one of the maker's like series. */
export const kindredBands: BandPicker = (group, scene, catalogue) => {
  const own = group.item.block;
  const useful = candidatesAmong(
    catalogue.filter(({ maker }) => maker === own.maker),
    group,
    scene,
  );
  const ofSeries = sortedBy(
    useful.filter(({ block }) => block.series === own.series),
    ({ worth }) => [-worth],
  );
  const ofLikeSeries = sortedBy(
    useful.filter(({ block }) => block.series !== own.series && isPlannable(block, group)),
    ({ block, worth }) => [
      Number(block.modulation !== own.modulation),
      -worth,
      totalWidthKhz(block.rangesKhz),
    ],
  );
  return [...ofSeries.slice(0, 2), ...ofLikeSeries.slice(0, 1)].map(({ block }) => block);
};

/** The band of any make that should fit the most units. An A+B−C margin costs more room than anything else. */
export const roomiestBand: BandPicker = (group, scene, catalogue) => {
  const useful = candidatesAmong(catalogue, group, scene).filter(({ block }) => isPlannable(block, group));
  const roomiestFirst = sortedBy(useful, ({ block, worth }) => {
    const { im3ThreeKhz, spacingKhz } = profileOf(rentalOf(block, group, 1)).profile;
    return [Number(im3ThreeKhz > 0), -worth / spacingKhz, totalWidthKhz(block.rangesKhz)];
  });
  return roomiestFirst.slice(0, 1).map(({ block }) => block);
};
