// Forms hold text. These schemas turn it into the values of `gearItem.ts`, with a message for each mistake.
import * as z from 'zod';
import { isWithin, mergeRanges, toKhz, type RangeKhz } from '../base/ranges';
import { blockSchema, GEAR_DEFAULTS, gearItemSchema, type Block, type GearItem } from './gearItem';
import { mapDistances, spacingProfileSchema, type SpacingProfile } from '../solver/spacingProfile';
import { typedUnitSchema, unitFaults, unitsAsText, unitsFromText } from './typedUnits';

export const MAX_RANGES = 8;
const LOWEST_MHZ = 25;
const HIGHEST_MHZ = 7200;
const MIN_SPACING_KHZ = 25;

function typedNumber(pattern: RegExp, message: string): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(pattern, message)
    .transform((text) => Number(text.replace(',', '.')));
}

const typedFrequencyKhz = typedNumber(/^\d+([.,]\d*)?$/, 'Enter MHz, such as 470.1')
  .refine((mhz) => mhz >= LOWEST_MHZ && mhz <= HIGHEST_MHZ, `Enter ${LOWEST_MHZ} to ${HIGHEST_MHZ} MHz`)
  .transform(toKhz);

const typedRange = z
  .object({ low: typedFrequencyKhz, high: typedFrequencyKhz })
  .refine(({ low, high }) => low < high, {
    path: ['high'],
    message: 'Must be above the start',
    when: ({ issues }) => issues.length === 0,
  })
  .transform(({ low, high }): RangeKhz => [low, high]);

const typedRanges = z.array(typedRange).min(1).max(MAX_RANGES).transform(mergeRanges);

const typedKhz = typedNumber(/^\d+$/, 'Enter whole kHz');
const { maxValue } = spacingProfileSchema.shape.spacingKhz;
const typedMargin = typedKhz.refine((khz) => khz <= Number(maxValue), `Enter ${maxValue} or less`);

export const typedProfileSchema = z.object({
  spacingKhz: typedMargin.refine((khz) => khz >= MIN_SPACING_KHZ, `Enter ${MIN_SPACING_KHZ} or more`),
  im3TwoKhz: typedMargin,
  im3ThreeKhz: typedMargin,
  im5TwoKhz: typedMargin,
  im7TwoKhz: typedMargin,
  im9TwoKhz: typedMargin,
});
export type TypedProfile = z.input<typeof typedProfileSchema>;

const chosenFields = gearItemSchema.pick({
  nickname: true,
  kind: true,
  cameraHop: true,
  presets: true,
  usCompliant: true,
});

const typedFields = chosenFields.extend({
  quantity: typedNumber(/^\d+$/, 'Enter a whole number from 1 to 64').pipe(gearItemSchema.shape.quantity),
  /** Those past the quantity go when the form is saved. */
  units: z.array(typedUnitSchema),
  /** The band as chosen, before `ranges` correct it. A custom one has no ranges yet. */
  band: z.custom<Pick<GearItem, 'catalogBlockId' | 'block'>>(),
  ranges: typedRanges,
  /** `typedProfileSchema` has checked it already. */
  profile: z.custom<GearItem['profile']>(),
  /** The user has compared an unconfirmed range with their unit. */
  rangeChecked: z.boolean(),
  modulation: blockSchema.shape.modulation,
  stepKhz: blockSchema.shape.stepKhz,
});

export const typedGearSchema = typedFields.transform((values, context) => {
  const { nickname, quantity, ranges, presets } = values;
  const units = unitsFromText(nickname, values.units.slice(0, quantity));
  for (const { index, message } of unitFaults(nickname, units)) {
    context.addIssue({ code: 'custom', path: ['units', index, 'name'], message });
  }
  if (presets.some(({ frequencyKhz }) => !isWithin(ranges, frequencyKhz))) {
    const message = 'The table has frequencies outside this range. Correct the range, or remove the table.';
    context.addIssue({ code: 'custom', path: ['presets'], message });
  }
  return { ...values, units };
});
export type TypedGear = z.input<typeof typedGearSchema>;
export type GearValues = z.output<typeof typedGearSchema>;

export function profileAsText(profile: SpacingProfile): TypedProfile {
  return mapDistances((name) => String(profile[name]));
}

export function gearAsText(item: GearItem): TypedGear {
  const { catalogBlockId, block, nickname, quantity, kind, cameraHop, presets, usCompliant, profile } = item;
  const ranges = block.rangesKhz.map(([low, high]) => ({
    low: String(low / 1000),
    high: String(high / 1000),
  }));
  return {
    nickname,
    quantity: String(quantity),
    units: unitsAsText(item),
    kind,
    cameraHop,
    presets,
    usCompliant,
    profile,
    band: { catalogBlockId, block },
    ranges: ranges.length > 0 ? ranges : [{ low: '', high: '' }],
    rangeChecked: false,
    modulation: block.modulation,
    stepKhz: block.stepKhz,
  };
}

/** A range that the user changed is what their unit tunes, so it is no longer an envelope or unconfirmed. */
function withRanges(block: Block, rangesKhz: RangeKhz[]): Block {
  const isChanged = String(rangesKhz) !== String(block.rangesKhz);
  return isChanged ? { ...block, rangesKhz, extent: 'tuning', unconfirmed: false } : block;
}

/** The block while its ranges are being typed. It keeps its own until they are valid. */
export function blockAsTyped(block: Block, ranges: TypedGear['ranges']): Block {
  return withRanges(block, typedRanges.safeParse(ranges).data ?? block.rangesKhz);
}

export function withValues(item: GearItem, values: GearValues): GearItem {
  const { band, ranges, rangeChecked, modulation, stepKhz, ...fields } = values;
  const block = withRanges(band.block, ranges);
  const unconfirmed = block.unconfirmed && !rangeChecked;
  return { ...item, ...fields, ...band, block: { ...block, modulation, stepKhz, unconfirmed } };
}

/** The start of an item with a range of the user's own. It is not valid until it has that range. */
export function customGearDraft(fields: Pick<GearItem, 'id' | 'createdAt' | 'nickname'>): GearItem {
  const block: Block = {
    maker: '',
    series: '',
    blockName: '',
    rangesKhz: [],
    extent: 'tuning',
    stepKhz: 25,
    modulation: 'analogue',
    unconfirmed: false,
  };
  return {
    ...fields,
    catalogBlockId: null,
    block,
    quantity: 1,
    kind: 'mic',
    ...GEAR_DEFAULTS,
    editedAt: fields.createdAt,
  };
}
