/** Design tokens. Tailwind and the SVG code both read them from here. */
export const colors = {
  skyTop: '#16305A',
  skyMiddle: '#21427A',
  skyBottom: '#35427F',
  backgroundLayer1: '#434A8F',
  backgroundLayer2: '#5E519C',
  backgroundLayer3: '#8068B5',
  backgroundUnderText: '#3A3474',
  surface: 'rgba(11,27,56,0.86)',
  surfaceSolid: '#0E1F3F',
  surfaceInset: '#1F3D6B',
  surfaceControl: '#27477D',
  track: '#2B3B5A',
  scrim: 'rgba(4,10,24,0.7)',
  textPrimary: '#F6F1FB',
  textSecondary: '#BFC7DC',
  primary: '#F0C674',
  onPrimary: '#12233F',
  danger: '#FFB4AB',
  accent1: '#8FDCC2',
  accent2: '#C3AEF5',
  accent3: '#93C9F5',
  accent4: '#F5A9B8',
  accent5: '#F7BC94',
} as const;

const ACCENTS = [colors.accent1, colors.accent2, colors.accent3, colors.accent4, colors.accent5];

/** Returns the same accent for the same `key`, such as an icon name, on every device. */
export function getAccentColor(key: string): string {
  const checksum = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ACCENTS[checksum % ACCENTS.length] ?? colors.accent1;
}

export const fonts = {
  display: 'Fredoka_600SemiBold',
  body: 'Nunito_500Medium',
  strong: 'Nunito_700Bold',
  heavy: 'Nunito_800ExtraBold',
} as const;

export const layout = { gutter: 20, maxContentWidth: 480, cardRadius: 20 } as const;
