import { A4_PAGE, inkColors, PAGE_CONTENT, PAGE_MARGIN } from '@/app/constants/paper';
import { html, type Markup, trustMarkup } from '@/app/domain/html';

/** TrueType fonts in base64, by CSS family name. iOS prints no font from a local URL. */
export type EmbeddedFonts = Record<string, string>;

interface DocumentParts {
  title: string;
  language: string;
  fonts: EmbeddedFonts;
  /** CSS without any user text. */
  styles: string;
  body: Markup;
}

// The system's fonts print the scripts and emoji that the embedded ones lack. The body's width is
// fixed because WebKit scales it to the page, whatever its ratio of pixels to points.
const BASE_STYLES = `
  @page { size: ${A4_PAGE.width}pt ${A4_PAGE.height}pt; margin: ${PAGE_MARGIN}pt; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
  body {
    width: ${PAGE_CONTENT.width}pt;
    color: ${inkColors.text};
    font-family: Body, sans-serif;
    overflow-wrap: anywhere;
  }
  h1, .display { font-family: Display, Strong, sans-serif; font-weight: normal; }
  h2, th, .strong { font-family: Strong, sans-serif; font-weight: normal; }
  .secondary { color: ${inkColors.secondaryText}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  svg { display: block; }
`;

function formatFontFace([family, base64]: [string, string]): string {
  // Beyond Latin-1, the display font composes letters such as "Ş" with a misplaced accent.
  const range = family === 'Display' ? 'unicode-range: U+20-FF;' : '';
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${base64}); ${range} }`;
}

/** Returns a self-contained A4 document. */
export function buildDocumentHtml({ title, language, fonts, styles, body }: DocumentParts): string {
  const fontFaces = Object.entries(fonts).map(formatFontFace).join('\n');
  const styleElement = trustMarkup(`<style>${fontFaces}${BASE_STYLES}${styles}</style>`);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
