/** Exports the iOS and Android bundles, and checks their format, content and size. */

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const HERMES_MAGIC = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|test|bench)\//;
const MAX_BUNDLE_MEGABYTES = 6;
const EXPECTED_FONT_COUNT = 5;
const TEST_LOGIN_DOMAIN = 'moonstep.test';

function checkBundle(platform: string): void {
  const directory = path.join('dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no .hbc file.`);
  const bundlePath = path.join(directory, fileName);

  const bundle = readFileSync(bundlePath);
  if (bundle.toString('hex', 0, 8) !== HERMES_MAGIC) {
    throw new Error(`${bundlePath} is not Hermes bytecode.`);
  }
  if (bundle.includes(TEST_LOGIN_DOMAIN)) throw new Error(`${bundlePath} holds a test login.`);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/App.tsx')) throw new Error(`${bundlePath}.map does not list /App.tsx.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} holds ${developmentSources.join(', ')}.`);
  }

  const megabytes = bundle.length / 1e6;
  const size = `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`;
  if (megabytes > MAX_BUNDLE_MEGABYTES)
    throw new Error(`${size} exceeds ${MAX_BUNDLE_MEGABYTES} MB.`);
  console.log(`${size}, at most ${MAX_BUNDLE_MEGABYTES}: met`);
}

/** An import from a font package's index would ship every weight, or every icon set. */
function checkFontCount(platform: string): void {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));
  const assets: { ext: string }[] = fileMetadata[platform].assets;
  const fontCount = assets.filter(({ ext }) => ext === 'ttf').length;
  if (fontCount !== EXPECTED_FONT_COUNT) {
    throw new Error(`${platform} ships ${fontCount} fonts; expected ${EXPECTED_FONT_COUNT}.`);
  }
}

execFileSync('expo', ['export', '--source-maps'], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});
for (const platform of ['ios', 'android']) {
  checkBundle(platform);
  checkFontCount(platform);
}
