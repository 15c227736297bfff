// `npm run icons` subsets Ionicons to the icons that the source names. Run it after using a new one.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import subsetFont from 'subset-font';

const VENDOR_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const { resolve } = createRequire(import.meta.url);
const readVendorFile = (name) => readFileSync(resolve(`${VENDOR_DIRECTORY}/${name}`));

const sourceText = readdirSync('src', { recursive: true })
  .filter((fileName) => /\.tsx?$/.test(fileName))
  .map((fileName) => readFileSync(`src/${fileName}`, 'utf8'))
  .join('\n');
const stringLiterals = new Set(sourceText.match(/(?<=['"])[a-z-]+(?=['"])/g));

const glyphs = Object.entries(JSON.parse(readVendorFile('glyphmaps/Ionicons.json'))).filter(
  ([name]) => stringLiterals.has(name),
);
const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));

writeFileSync(
  'assets/fonts/Ionicons.ttf',
  await subsetFont(readVendorFile('Fonts/Ionicons.ttf'), characters, { targetFormat: 'sfnt' }),
);
writeFileSync(
  'src/theme/iconGlyphs.json',
  `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
);
