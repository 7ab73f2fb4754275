/** The board's geometry in points. The printed page and its preview both follow it. */

import { PAGE_CONTENT } from '@/app/constants/paper';

import { fitFontSize } from './textFitting';

export const BOARD = {
  headerHeight: 92,
  mascotSize: 84,
  weekdayRowHeight: 24,
  weekdayFontSize: 11,
  numberWidth: 22,
  dayWidth: 34,
  footerHeight: 28,
  footerFontSize: 10,
  gap: 10,
} as const;

const STEP_WIDTH = PAGE_CONTENT.width - BOARD.numberWidth - 7 * BOARD.dayWidth - BOARD.gap;
const STEPS_HEIGHT =
  PAGE_CONTENT.height - BOARD.headerHeight - BOARD.weekdayRowHeight - BOARD.footerHeight;
const MAX_ROW_HEIGHT = 300;
/** From this height on, a row shows its title below a larger icon. */
const MIN_STACKED_ROW_HEIGHT = 190;

export interface BoardLayout {
  rowHeight: number;
  isStacked: boolean;
  discSize: number;
  ringWidth: number;
  iconSize: number;
  boxSize: number;
  numberFontSize: number;
  getTitleFontSize: (title: string) => number;
}

export function getBoardLayout(stepCount: number): BoardLayout {
  const rowHeight = Math.min(MAX_ROW_HEIGHT, STEPS_HEIGHT / stepCount);
  const isStacked = rowHeight >= MIN_STACKED_ROW_HEIGHT;
  const discSize = isStacked ? rowHeight * 0.6 : Math.min(96, rowHeight * 0.86);
  const titleBox = {
    width: isStacked ? STEP_WIDTH : STEP_WIDTH - discSize - BOARD.gap,
    height: rowHeight - 4 - (isStacked ? discSize + BOARD.gap : 0),
    maxFontSize: Math.min(24, Math.round(8 + rowHeight / 7)),
  };
  return {
    rowHeight,
    isStacked,
    discSize,
    ringWidth: 1 + discSize / 30,
    iconSize: discSize * 0.62,
    boxSize: Math.min(28, rowHeight - 9),
    numberFontSize: Math.min(18, rowHeight * 0.4),
    getTitleFontSize: (title) => fitFontSize(title, titleBox),
  };
}

export function getHeaderFontSizes(title: string, subtitle: string) {
  const width = PAGE_CONTENT.width - BOARD.mascotSize - BOARD.gap;
  return {
    title: fitFontSize(title, { width, height: 50, maxFontSize: 36 }),
    subtitle: fitFontSize(subtitle, { width, height: 34, maxFontSize: 14 }),
  };
}
