const path = require('node:path');

const { colors, fonts, layout } = require('./app/constants/theme');

module.exports = {
  // Absolute, because dev/ is a second Expo project that uses this file.
  content: ['App.tsx', 'app/**/*.{ts,tsx}', 'dev/*.tsx'].map((pattern) =>
    path.join(__dirname, pattern),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      fontFamily: fonts,
      borderRadius: { card: `${layout.cardRadius}px`, control: '14px', button: '16px' },
      maxWidth: { content: `${layout.maxContentWidth}px` },
    },
  },
};
