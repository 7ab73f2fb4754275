/** Estimates text sizes for print, where no layout can be measured. The estimates err wide. */

export const FITTED_LINE_HEIGHT = 1.2;
const MIN_FONT_SIZE = 6;

interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
}

/** Returns the width of `character` in em. Emoji are the widest characters. */
function estimateCharacterWidth(character: string): number {
  if (/[ ijlrtf.,'!]/.test(character)) return 0.42;
  if (/[MWmw@%]/.test(character)) return 1.15;
  if (/[a-z0-9äöüß]/.test(character)) return 0.62;
  return /[!-~À-žά-ωа-я]/.test(character) ? 0.8 : 1.3;
}

function estimateWidth(text: string): number {
  return [...text].reduce((width, character) => width + estimateCharacterWidth(character), 0);
}

/** Wraps between words, and inside a word that is wider than `lineWidth` (in em). */
function countLines(wordWidths: number[], lineWidth: number): number {
  const spaceWidth = estimateCharacterWidth(' ');
  let lineCount = 0;
  let remainingWidth = 0;
  for (const wordWidth of wordWidths) {
    if (spaceWidth + wordWidth <= remainingWidth) {
      remainingWidth -= spaceWidth + wordWidth;
    } else if (wordWidth <= lineWidth) {
      lineCount += 1;
      remainingWidth = lineWidth - wordWidth;
    } else {
      // Each broken line can leave up to one character unused.
      lineCount += Math.ceil(wordWidth / (lineWidth - 1));
      remainingWidth = 0;
    }
  }
  return lineCount;
}

/** Returns the largest font size at which `text` fits `box`, preferring unbroken words. */
export function fitFontSize(text: string, box: TextBox): number {
  const wordWidths = text.split(/\s+/).map(estimateWidth);
  const unbrokenFontSize = Math.floor(box.width / Math.max(...wordWidths));
  const isUnbrokenLegible = unbrokenFontSize >= box.maxFontSize / 2;
  let fontSize = isUnbrokenLegible ? Math.min(unbrokenFontSize, box.maxFontSize) : box.maxFontSize;
  const getTextHeight = () =>
    countLines(wordWidths, box.width / fontSize) * fontSize * FITTED_LINE_HEIGHT;
  while (fontSize > MIN_FONT_SIZE && getTextHeight() > box.height) fontSize -= 0.5;
  return fontSize;
}
