import { colors } from './theme';

/** The sleeping moon. The app draws it, and the app icon and splash image are rendered from it. */
export const MASCOT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">
  <circle cx="100" cy="100" r="100" fill="${colors.primary}" fill-opacity="0.08"/>
  <circle cx="100" cy="100" r="84" fill="${colors.primary}" fill-opacity="0.12"/>
  <circle cx="100" cy="104" r="66" fill="#F8DE9C"/>
  <circle cx="57" cy="97" r="6" fill="#EDC777"/>
  <circle cx="136" cy="143" r="7.5" fill="#EDC777"/>
  <circle cx="79" cy="151" r="4" fill="#EDC777"/>
  <circle cx="65" cy="124" r="8" fill="${colors.accent4}" fill-opacity="0.85"/>
  <circle cx="135" cy="124" r="8" fill="${colors.accent4}" fill-opacity="0.85"/>
  <path d="M68 108q9.5 10 19 0M113 108q9.5 10 19 0M92 130q8 8 16 0" fill="none"
    stroke="${colors.onPrimary}" stroke-width="4" stroke-linecap="round"/>
  <path d="M43 68C50 34 80 16 114 17c38 1 64 26 68 66c-6-12-13-19-22-23l3 16Z" fill="#8F7BD8"/>
  <path d="M41 73Q100 38 161 78" fill="none" stroke="${colors.textPrimary}" stroke-width="15"
    stroke-linecap="round"/>
  <circle cx="182" cy="88" r="10.5" fill="${colors.textPrimary}"/>
</svg>`;
