module.exports = {
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Drizzle's migrations import their .sql files as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
