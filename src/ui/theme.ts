import { createContext, use } from 'react';
import { Appearance, Dimensions, useWindowDimensions } from 'react-native';

const light = {
  ground: '#FFFFFF',
  panel: '#F1F3F5',
  pressed: '#E2E6EA',
  rule: '#D9DEE3',
  outline: '#7C8691',
  text: '#12161B',
  muted: '#515B66',
  accent: '#1746C9',
  accentWash: '#E6ECFC',
  onAccent: '#FFFFFF',
  Recommended: '#0A6B38',
  RecommendedWash: '#DDF3E5',
  Caution: '#7D5200',
  CautionWash: '#FCEFCB',
  Avoid: '#B3261E',
  AvoidWash: '#FCE7E4',
  // For bars, where amber dark enough for text would read as brown.
  RecommendedFill: '#1E9E5A',
  CautionFill: '#D99400',
  AvoidFill: '#D9453A',
  scrim: '#12161B99',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ground: '#0B0D10',
  panel: '#171B20',
  pressed: '#252B32',
  rule: '#2A3038',
  outline: '#6B7580',
  text: '#EDF0F3',
  muted: '#9DA7B2',
  accent: '#7CC4FF',
  accentWash: '#12283C',
  onAccent: '#06121E',
  Recommended: '#5FD693',
  RecommendedWash: '#0F2B1C',
  Caution: '#F5BE4F',
  CautionWash: '#33270C',
  Avoid: '#FF8F85',
  AvoidWash: '#381714',
  RecommendedFill: '#3DBE78',
  CautionFill: '#E5A92E',
  AvoidFill: '#E8655A',
  scrim: '#000000B3',
};

export const PALETTES = { light, dark };
export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpaceName = keyof typeof SPACE;
export const RADIUS = 6;
export const TOUCH_SIZE = 44;
export const READING_WIDTH = 720;
export const FONTS = { regular: 'Barlow-Regular', medium: 'Barlow-Medium', bold: 'Barlow-Bold' };

const WIDE_FROM = 768;
/** Of the screen and not the window, which a keyboard shrinks. */
const MIN_WIDE_HEIGHT = 500;

export const paletteOf = (scheme: unknown): Palette => (scheme === 'dark' ? dark : light);

/** Provided once at the root, since every piece of text listening to the system for itself is slow. */
export const PaletteContext = createContext(paletteOf(Appearance.getColorScheme()));

export function useColors(): Palette {
  return use(PaletteContext);
}

/** The one breakpoint: true on tablets and desktops, and not on a phone held sideways. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM && Dimensions.get('screen').height >= MIN_WIDE_HEIGHT;
}
