// What the sheet leads with, as the app does: the sentence, and the bars of TV 14 to 36.
import { SURROUNDINGS_NAMES } from '../advisory/venue';
import { countOf } from '../base/format';
import type { Outlook } from '../outlook/outlook';
import type { Tone } from '../outlook/prospects';
import { barsOf, bracketLanes, positionOf, type Bar, type Bracket } from '../outlook/strip';
import type { Tuning } from '../plan/review/lines';
import { isUhfTv } from '../regions/channels';
import { baselineDrop, group, padded, paragraph, shape, sideBySide, stack } from './boxes';
import type { Box, Child } from './boxes';
import { keyLines, type KeyEntry } from './flow';
import { widthOf } from './measure';
import { hatched, INK, roomFor, rule, signBox, TONE_INKS, TYPE } from './parts';

/** How much of the picture is drawn. The channel table says all that it shows, so it can give way. */
export type PictureSize = 'whole' | 'bars' | 'none';

const MAX_LANES = 5;
/** Takes a long label clear of its bracket. */
const LABEL_DROP = 4.6;
const BAR_INSET = 1.8;
const MIN_BAR_HEIGHT = 2.5;
const SIGN_SIZE = 7;
const PIN_SIZE = 2.4;
/** Light enough for a carrier to show against them, also in grey. */
const FILLS: Record<Tone, string> = { good: '#4DAE78', fair: '#E9B23C', poor: '#E2796F' };

function standing({ look, tone, height: share }: Bar, width: number, fullHeight: number): Box {
  const height = Math.max(MIN_BAR_HEIGHT, share * fullHeight);
  const centred = (sign: Box): Box => group([[(width - SIGN_SIZE) / 2, 0, padded(sign, 0, 2)]]);
  switch (look) {
    case 'allowed':
      return stack([rule(width, fullHeight - height, INK.wash), rule(width, height, FILLS[tone])]);
    case 'inside':
      return hatched(width, height);
    case 'barred':
      return centred(shape('cross', SIGN_SIZE, SIGN_SIZE, INK.text));
    case 'busy':
      return centred(shape('disc', SIGN_SIZE, SIGN_SIZE, TONE_INKS.poor));
  }
}

function pin(height: number, color = INK.text): Box {
  return group([
    [PIN_SIZE / 2 - 0.3, 1, shape('rectangle', 0.6, height - 1, color)],
    [0, 0, shape('disc', PIN_SIZE, PIN_SIZE, color)],
  ]);
}

function plot(bars: Bar[], carriers: Tuning[], named: number[], width: number, height: number): Box {
  const pitch = width / bars.length;
  const barWidth = pitch - 2 * BAR_INSET;
  const columns = bars.flatMap((bar, index): Child[] => {
    const [x, box] = [index * pitch + BAR_INSET, standing(bar, barWidth, height)];
    const isNamed = named.includes(bar.channel);
    const style = { ...TYPE.body, bold: isNamed, color: isNamed ? INK.paper : INK.muted };
    const number = padded(paragraph(String(bar.channel), style, barWidth, { align: 'centre' }), 0.3);
    const plate = isNamed ? [rule(barWidth, number.height, INK.text)] : [];
    return [
      [x, height - box.height, box],
      [x, height + 2, sideBySide([...plate, number], 0)],
    ];
  });
  const pins = carriers.map(({ frequencyKhz, problem }): Child => {
    const box = problem ? pin(height, TONE_INKS.poor) : pin(0.75 * height);
    return [positionOf(frequencyKhz) * width - PIN_SIZE / 2, height - box.height, box];
  });
  return group([[0, 0, rule(width)], ...columns, ...pins, [0, height, rule(width, 0.6, INK.text)]]);
}

function bracket({ label, spans, labelSpan: [start, end], hidesEnd }: Bracket, width: number): Child[] {
  const tick = shape('rectangle', 0.8, 4.4, INK.text);
  const room = (end - start) * width;
  const top = hidesEnd ? LABEL_DROP : 0;
  const clearing = Math.min(room, widthOf(label, TYPE.label) + 5);
  return [
    ...spans.flatMap(([from, to]): Child[] => [
      [from * width, 0, tick],
      [from * width, 3.6, rule((to - from) * width, 0.8, INK.text)],
      [to * width - 0.8, 0, tick],
    ]),
    [start * width + (room - clearing) / 2, top, rule(clearing, 7, INK.paper)],
    [
      start * width,
      top,
      paragraph(label, { ...TYPE.label, color: INK.text }, room, { align: 'centre', maxLines: 1 }),
    ],
  ];
}

function picture({ rows, gear, answer }: Outlook, tunings: Tuning[], width: number, height: number): Box {
  const bars = barsOf(rows);
  const carriers = tunings.filter(({ channel }) => channel !== null && isUhfTv(channel));
  const lanes = bracketLanes(
    gear.map(({ item }) => item),
    (label) => roomFor([label], TYPE.label) / width,
  );
  const hiddenCount = lanes.slice(MAX_LANES).flat().length;
  const has = (look: Bar['look']): boolean => bars.some((bar) => bar.look === look);
  const key: (KeyEntry | false)[] = [
    [shape('rectangle', 4, 7, INK.outline), 'Taller is more reach (estimated)'],
    has('inside') && [signBox('inside'), 'Inside a TV area'],
    has('barred') && [signBox('barred'), 'Barred'],
    has('busy') && [shape('disc', 5, 5, TONE_INKS.poor), 'Busy'],
    carriers.length > 0 && [group([[2, 0, pin(7)]]), 'A unit’s frequency'],
    hiddenCount > 0 && [stack([]), `${countOf(hiddenCount, 'more band is', 'more bands are')} not drawn`],
  ];
  const drawn = [
    plot(bars, carriers, answer.channels, width, height),
    ...lanes.slice(0, MAX_LANES).map((lane) => group(lane.flatMap((each) => bracket(each, width)))),
    keyLines(
      key.filter((entry) => entry !== false),
      width,
    ),
  ];
  return { ...stack(drawn, 2), says: '' };
}

export function answerAndPicture(
  outlook: Outlook,
  tunings: Tuning[],
  width: number,
  barHeight: number,
  size: PictureSize,
): Box {
  const { answer, venue, powerLimit } = outlook;
  const terms = `${SURROUNDINGS_NAMES[venue.surroundings]} · ${powerLimit}`;
  const termsWidth = roomFor([terms], TYPE.strong);
  const sentence = group([
    [0, 0, paragraph(answer.sentence, TYPE.headline, width - termsWidth)],
    [
      width - termsWidth,
      baselineDrop(TYPE.headline, TYPE.strong),
      paragraph(terms, TYPE.strong, termsWidth, { align: 'right' }),
    ],
  ]);
  const detail = paragraph(`${answer.detail} ${answer.shelter ?? ''}`, TYPE.lead, width);
  if (size === 'none') return stack([sentence, detail]);
  const gear = size === 'whole' ? outlook.gear : [];
  return stack([sentence, padded(detail, 0, 5), picture({ ...outlook, gear }, tunings, width, barHeight)]);
}
