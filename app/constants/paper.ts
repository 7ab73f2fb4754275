import { colors } from './theme';

/** A4 in points. */
export const A4_PAGE = { width: 595, height: 842 } as const;
export const PAGE_MARGIN = 36;

/** The height leaves 10 points spare, so that rounding in a print engine adds no page. */
export const PAGE_CONTENT = {
  width: A4_PAGE.width - 2 * PAGE_MARGIN,
  height: A4_PAGE.height - 2 * PAGE_MARGIN - 10,
} as const;

export const inkColors = {
  text: colors.onPrimary,
  secondaryText: '#4A5876',
  outline: '#7C88A3',
  rule: '#BCC3D4',
  asleep: colors.backgroundLayer2,
  inBed: colors.accent5,
} as const;

/** Dimmer than white, which would glare in a dark bedroom. */
export const PREVIEW_PAPER_COLOR = '#DDDCEC';
