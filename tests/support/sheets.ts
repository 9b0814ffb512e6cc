import { layOutSheet } from '@/core/sheet/layOutSheet';
import { widthOf } from '@/core/sheet/measure';
import { MARGIN } from '@/core/sheet/page';
import { gearOf, NOW, view } from './advisories';
import { reviewAt } from './plan';

export const NAMES = [
  'Kapaʻa',
  `José's <lav> & "boom"`,
  '🎤👨‍👩‍👧',
  '東京マイク',
  '</text><script>x()</script>&amp;',
  'W'.repeat(40),
];

export const kit = async (spec, ...nicknames) =>
  (await gearOf(spec)).map((item, index) => ({ ...item, nickname: nicknames[index] ?? item.nickname }));
export const bagKit = () =>
  kit('lectrosonics-wideband-hybrid-a1:6,lectrosonics-single-block-block-21:2', 'Lav', 'Boom');
export const sheetOf = (outlook, rest = {}) =>
  layOutSheet({ outlook, plan: null, paper: 'letter', now: new Date(NOW), ...rest });
export const sheetAt = (at, rest = {}) => {
  const { venues, licensed, gear } = at.today;
  return sheetOf(view(venues[0], { licensed }, gear), { plan: reviewAt(at), ...rest });
};

/** The show with more stops, each a copy of its first with these changes. */
export const withStops = (at, stops, more = []) => ({
  ...at,
  show: { ...at.show, stops: [at.show.stops[0], ...stops.map((stop) => ({ ...at.show.stops[0], ...stop }))] },
  today: { ...at.today, venues: [...at.today.venues, ...more] },
});
export const lineFor = (start, ...pages) =>
  pages.flatMap((page) => page.transcript).find((line) => line.startsWith(`${start} ·`));
export const linesOf = (page) => page.steps.filter(({ kind }) => kind === 'text');
export const drawn = (...pages) =>
  pages
    .flatMap(linesOf)
    .map(({ text }) => text)
    .join(' ');

/** Lines that leave the margins or touch another line or a verdict's sign. */
export function faultsOf(page) {
  const boxes = page.steps.flatMap((step) => {
    const { x, y, width, height, size, text = step.kind } = step;
    if (step.kind === 'text')
      return { text, x, right: x + widthOf(text, step), y: y - 0.75 * size, bottom: y + 0.22 * size };
    return width === height && width > 4 && width < 6
      ? { text, x, right: x + width, y, bottom: y + height }
      : [];
  });
  const [near, slack] = [MARGIN - 1, 0.2];
  boxes.sort((a, b) => a.y - b.y);
  return boxes.flatMap((a, index) => {
    if (!(a.x >= near && a.y >= near && a.right <= page.width - near && a.bottom <= page.height - near))
      return `${a.text} is outside`;
    for (let other = index + 1; boxes[other]?.y + slack < a.bottom; other++) {
      const b = boxes[other];
      if (a.x + slack < b.right && b.x + slack < a.right) return `${a.text} touches ${b.text}`;
    }
    return [];
  });
}
