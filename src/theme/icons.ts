import ICON_GLYPHS from './iconGlyphs.json';

/** The Ionicons in the bundled subset. `npm run icons` adds a new name that the source uses. */
export type IconName = keyof typeof ICON_GLYPHS;

export function getIconCharacter(name: IconName): string {
  return String.fromCodePoint(ICON_GLYPHS[name]);
}
