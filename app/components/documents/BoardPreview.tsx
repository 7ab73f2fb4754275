import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps, useWindowDimensions, View } from 'react-native';

import type { StepAppearance } from '@/app/components/routines/stepAppearance';
import { Icon } from '@/app/components/ui/Icon';
import { Mascot } from '@/app/components/ui/Mascot';
import { A4_PAGE, inkColors, PAGE_MARGIN, PREVIEW_PAPER_COLOR } from '@/app/constants/paper';
import { fonts, layout as screenLayout } from '@/app/constants/theme';
import {
  BOARD,
  type BoardLayout,
  getBoardLayout,
  getHeaderFontSizes,
} from '@/app/domain/boardLayout';
import { FITTED_LINE_HEIGHT } from '@/app/domain/textFitting';

import type { BoardContent } from './useBoardContent';

interface PageTextProps extends TextProps {
  font: keyof typeof fonts;
  size: number;
  color?: string;
}

/** The preview is a picture of the page, so its text ignores the system's font scale. */
function PageText({ font, size, color = inkColors.text, style, ...props }: PageTextProps) {
  const lineHeight = size * FITTED_LINE_HEIGHT;
  return (
    <Text
      allowFontScaling={false}
      style={[{ flexShrink: 1, fontFamily: fonts[font], fontSize: size, lineHeight, color }, style]}
      {...props}
    />
  );
}

interface StepRowProps {
  step: StepAppearance;
  stepNumber: number;
  layout: BoardLayout;
}

function StepRow({ step, stepNumber, layout }: StepRowProps) {
  const { discSize, boxSize, isStacked } = layout;
  return (
    <View style={[styles.row, { height: layout.rowHeight }]}>
      <PageText
        font="display"
        size={layout.numberFontSize}
        color={inkColors.secondaryText}
        style={{ width: BOARD.numberWidth }}
      >
        {stepNumber}
      </PageText>
      <View style={[styles.step, { flexDirection: isStacked ? 'column' : 'row' }]}>
        <View
          style={[
            styles.disc,
            { width: discSize, height: discSize },
            { borderWidth: layout.ringWidth, borderColor: step.color },
          ]}
        >
          <Icon name={step.icon} size={layout.iconSize} color={inkColors.text} />
        </View>
        <PageText
          font="strong"
          size={layout.getTitleFontSize(step.title)}
          style={isStacked && { textAlign: 'center' }}
        >
          {step.title}
        </PageText>
      </View>
      {Array.from({ length: 7 }, (_, dayIndex) => (
        <View key={dayIndex} style={styles.day}>
          <View
            style={[styles.box, { width: boxSize, height: boxSize, borderRadius: boxSize / 4 }]}
          />
        </View>
      ))}
    </View>
  );
}

/** Draws the board at its printed size, scaled to the screen's width. */
export function BoardPreview({ content }: { content: BoardContent }) {
  const { t } = useTranslation();
  const screenWidth = Math.min(useWindowDimensions().width, screenLayout.maxContentWidth);
  const scale = (screenWidth - 2 * screenLayout.gutter) / A4_PAGE.width;
  const layout = getBoardLayout(content.steps.length);
  const fontSizes = getHeaderFontSizes(content.title, content.subtitle);
  const stepTitles = content.steps.map((step) => step.title).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('documents.board.preview', { title: content.title, steps: stepTitles })}
      style={[styles.paper, { height: A4_PAGE.height * scale }]}
    >
      <View style={[styles.page, { transform: [{ scale }] }]}>
        <View style={[styles.spread, { height: BOARD.headerHeight }]}>
          <View style={{ flex: 1 }}>
            <PageText font="display" size={fontSizes.title}>
              {content.title}
            </PageText>
            <PageText font="body" size={fontSizes.subtitle} color={inkColors.secondaryText}>
              {content.subtitle}
            </PageText>
          </View>
          <Mascot size={BOARD.mascotSize} />
        </View>
        <View style={[styles.row, styles.weekdays]}>
          {content.weekdays.map((weekday) => (
            <View key={weekday} style={styles.day}>
              <PageText font="strong" size={BOARD.weekdayFontSize}>
                {weekday}
              </PageText>
            </View>
          ))}
        </View>
        {content.steps.map((step, index) => (
          <StepRow key={index} step={step} stepNumber={index + 1} layout={layout} />
        ))}
        <View style={[styles.spread, { height: BOARD.footerHeight }]}>
          <PageText font="body" size={BOARD.footerFontSize} color={inkColors.secondaryText}>
            {content.footer}
          </PageText>
          <PageText font="display" size={BOARD.footerFontSize} color={inkColors.secondaryText}>
            {content.appName}
          </PageText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden', borderRadius: 10, backgroundColor: PREVIEW_PAPER_COLOR },
  page: { ...A4_PAGE, position: 'absolute', padding: PAGE_MARGIN, transformOrigin: 'top left' },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: BOARD.gap,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: inkColors.rule,
  },
  weekdays: { height: BOARD.weekdayRowHeight, justifyContent: 'flex-end' },
  step: { flex: 1, alignItems: 'center', gap: BOARD.gap, marginRight: BOARD.gap },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: A4_PAGE.width },
  day: { width: BOARD.dayWidth, alignItems: 'center' },
  box: { borderWidth: 1.5, borderColor: inkColors.outline },
});
