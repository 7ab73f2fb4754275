import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  figure: 'font-display text-[40px] leading-[48px]',
  title: 'font-display text-[30px] leading-[36px]',
  heading: 'font-heavy text-[20px] leading-[27px]',
  label: 'font-strong text-[17px] leading-[23px]',
  body: 'font-body text-[16px] leading-[23px]',
  caption: 'font-body text-[14px] leading-[20px]',
  overline: 'font-heavy text-[12px] uppercase leading-[17px] tracking-[1px]',
};

const TONES = {
  default: 'text-textPrimary',
  secondary: 'text-textSecondary',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  success: 'text-accent1',
  danger: 'text-danger',
};

const getTextClassName = tva({
  variants: { variant: VARIANTS, tone: TONES, needsFallbackFont: { true: 'font-heavy' } },
});

/** The display font lacks these Latin letters, or composes them with a misplaced accent ("Ş"). */
const EXTENDED_LATIN_PATTERN = /[\u0100-\u024F\u1E00-\u1EFF]/;

export type TextTone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
}

export function Text({ variant = 'body', tone = 'default', className, ...props }: TextProps) {
  const needsFallbackFont =
    (variant === 'title' || variant === 'figure') &&
    typeof props.children === 'string' &&
    EXTENDED_LATIN_PATTERN.test(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={getTextClassName({ variant, tone, needsFallbackFont, class: className })}
      {...props}
    />
  );
}
