import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { BoardContent } from '@/app/components/documents/useBoardContent';
import type { StepAppearance } from '@/app/components/routines/stepAppearance';
import { MASCOT_SVG } from '@/app/constants/mascot';
import { inkColors } from '@/app/constants/paper';
import {
  BOARD,
  type BoardLayout,
  getBoardLayout,
  getHeaderFontSizes,
} from '@/app/domain/boardLayout';
import { html, type Markup, trustMarkup } from '@/app/domain/html';
import { FITTED_LINE_HEIGHT } from '@/app/domain/textFitting';

import { buildDocumentHtml, type EmbeddedFonts } from './documentHtml';

/** Discs and boxes are outlines, to save ink. */
function buildStyles(layout: BoardLayout): string {
  return `
    body { line-height: ${FITTED_LINE_HEIGHT}; }
    header, footer, li, .weekdays, .step { display: flex; align-items: center; }
    header, footer { justify-content: space-between; gap: ${BOARD.gap}pt; }
    header { height: ${BOARD.headerHeight}pt; }
    header svg { flex: none; width: ${BOARD.mascotSize}pt; height: ${BOARD.mascotSize}pt; }
    footer { height: ${BOARD.footerHeight}pt; font-size: ${BOARD.footerFontSize}pt; }
    .weekdays {
      justify-content: flex-end;
      height: ${BOARD.weekdayRowHeight}pt;
      font-size: ${BOARD.weekdayFontSize}pt;
    }
    .weekdays, li { border-bottom: 0.75pt solid ${inkColors.rule}; }
    li { height: ${layout.rowHeight}pt; }
    .number { flex: none; width: ${BOARD.numberWidth}pt; font-size: ${layout.numberFontSize}pt; }
    .step {
      flex: 1;
      gap: ${BOARD.gap}pt;
      margin-right: ${BOARD.gap}pt;
      ${layout.isStacked ? 'flex-direction: column; text-align: center;' : ''}
    }
    .icon {
      display: flex;
      flex: none;
      align-items: center;
      justify-content: center;
      width: ${layout.discSize}pt;
      height: ${layout.discSize}pt;
      border: ${layout.ringWidth}pt solid;
      border-radius: 50%;
      font: ${layout.iconSize}pt / 1 Icons;
    }
    .day { display: flex; flex: none; justify-content: center; width: ${BOARD.dayWidth}pt; }
    .box {
      width: ${layout.boxSize}pt;
      height: ${layout.boxSize}pt;
      border: 1pt solid ${inkColors.outline};
      border-radius: 25%;
    }
  `;
}

function buildStepRow(step: StepAppearance, index: number, layout: BoardLayout): Markup {
  const glyph = String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[step.icon]));
  const day = html`<div class="day"><div class="box"></div></div>`;
  return html`<li>
    <div class="number display secondary">${index + 1}</div>
    <div class="step">
      <div class="icon" style="border-color: ${step.color}">${glyph}</div>
      <h2 dir="auto" style="font-size: ${layout.getTitleFontSize(step.title)}pt">${step.title}</h2>
    </div>
    ${Array.from({ length: 7 }, () => day)}
  </li>`;
}

/** `fonts` must include `Icons`. */
export function buildBoardHtml(content: BoardContent, fonts: EmbeddedFonts): string {
  const { title, subtitle, language, steps } = content;
  const layout = getBoardLayout(steps.length);
  const fontSizes = getHeaderFontSizes(title, subtitle);
  const body = html`
    <header>
      <div>
        <h1 style="font-size: ${fontSizes.title}pt">${title}</h1>
        <p class="secondary" style="font-size: ${fontSizes.subtitle}pt">${subtitle}</p>
      </div>
      ${trustMarkup(MASCOT_SVG)}
    </header>
    <div class="weekdays strong">
      ${content.weekdays.map((weekday) => html`<div class="day">${weekday}</div>`)}
    </div>
    <ol>
      ${steps.map((step, index) => buildStepRow(step, index, layout))}
    </ol>
    <footer class="secondary">
      <p>${content.footer}</p>
      <p class="display">${content.appName}</p>
    </footer>
  `;
  return buildDocumentHtml({ title, language, fonts, styles: buildStyles(layout), body });
}
