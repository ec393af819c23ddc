// Writes the Latin subset of Inter into app/assets/fonts. The system font draws all other scripts.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import subsetFont from 'subset-font';

import { FONT_FAMILIES } from '../app/src/constants/tokens.js';
import { ROOT_DIRECTORY } from './expoCli.js';

const require = createRequire(import.meta.url);

const SOURCE_DIRECTORY = path.dirname(require.resolve('@expo-google-fonts/inter/package.json'));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'app/assets/fonts');
const LAYOUT_FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

const CODE_POINT_RANGES = {
  latin: [0x20, 0x17f],
  vietnameseHorns: [0x1a0, 0x1b0],
  romanianCommas: [0x218, 0x21b],
  combiningMarks: [0x300, 0x36f],
  vietnameseTones: [0x1ea0, 0x1ef9],
  punctuation: [0x2000, 0x206f],
  currencies: [0x20a0, 0x20cf],
  minusSign: [0x2212, 0x2212],
};

const characters = Object.values(CODE_POINT_RANGES)
  .flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  )
  .join('');

for (const family of Object.values(FONT_FAMILIES)) {
  const font = readFileSync(path.join(SOURCE_DIRECTORY, family.replace('Inter_', ''), `${family}.ttf`));
  const subset = await subsetFont(font, characters, { keepFeatures: LAYOUT_FEATURES });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${family}.ttf`), subset);
}
copyFileSync(path.join(SOURCE_DIRECTORY, 'LICENSE_FONT'), path.join(OUTPUT_DIRECTORY, 'LICENSE.txt'));
