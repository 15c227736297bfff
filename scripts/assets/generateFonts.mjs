// Regenerates the committed fonts: three weights of Google Sans, cut to the Latin script.
import { copyFile, readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = 'node_modules/@expo-google-fonts/google-sans';
const OUTPUT_DIRECTORY = 'assets/fonts';
const WEIGHTS = { Regular: 400, Medium: 500, Bold: 700 };

// Basic Latin, Latin-1 and Extended-A (Sámi place names), punctuation, euro and minus signs.
const CODE_POINT_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
  [0x2212, 0x2212],
];

const characters = CODE_POINT_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) => String.fromCodePoint(first + offset)),
).join('');

for (const [name, weight] of Object.entries(WEIGHTS)) {
  const font = await readFile(
    `${SOURCE_DIRECTORY}/${weight}${name}/GoogleSans_${weight}${name}.ttf`,
  );
  const subset = await subsetFont(font, characters, { targetFormat: 'truetype' });
  await writeFile(`${OUTPUT_DIRECTORY}/GoogleSans-${name}.ttf`, subset);
}
await copyFile(`${SOURCE_DIRECTORY}/LICENSE_FONT`, `${OUTPUT_DIRECTORY}/OFL.txt`);
