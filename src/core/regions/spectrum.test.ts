import fc from 'fast-check';
import { adjacentChannels, channelAt, channelRangeKhz } from './channels';
import { intersectRanges, mergeRanges, subtractRanges, totalWidthKhz } from '../base/ranges';

test.each([
  [7, 174_000],
  [13, 210_000],
  [14, 470_000],
  [36, 602_000],
  [37, 608_000],
  [51, 692_000],
])('channel %i starts at %i kHz', (channel, lowKhz) => {
  expect(channelRangeKhz(channel)).toEqual([lowKhz, lowKhz + 6000]);
  expect(channelAt(lowKhz)).toBe(channel);
});

test('adjacent means adjacent in frequency', () => {
  expect(adjacentChannels(20)).toEqual([19, 21]);
  expect(adjacentChannels(14)).toEqual([15]);
  expect(adjacentChannels(13)).toEqual([12]);
  expect(adjacentChannels(7)).toEqual([8]);
});

test('cutting holes leaves exactly what the holes do not cover', () => {
  const ranges = fc.array(fc.tuple(fc.nat(100), fc.nat(20)).map(([low, width]) => [low, low + width]));
  fc.assert(
    fc.property(ranges.map(mergeRanges), ranges, (whole, holes) => {
      const left = subtractRanges(whole, holes);
      expect(
        intersectRanges(
          left,
          holes.filter(([low, high]) => low < high),
        ),
      ).toEqual([]);
      expect(totalWidthKhz(left) + totalWidthKhz(intersectRanges(whole, mergeRanges(holes)))).toBe(
        totalWidthKhz(whole),
      );
    }),
    { seed: 1 },
  );
});
