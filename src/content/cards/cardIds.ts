// Kept apart from the cards, so that a screen lists them without evaluating any advice.
export const CARD_IDS_BY_GROUP = {
  outside: ['vma', 'air-raid', 'attack', 'evacuation'],
  home: ['cardiac-arrest', 'choking', 'bleeding', 'fire', 'power-cut'],
} as const;
export type CardGroup = keyof typeof CARD_IDS_BY_GROUP;

export const ACTION_CARD_IDS = [...CARD_IDS_BY_GROUP.home, ...CARD_IDS_BY_GROUP.outside];
export type ActionCardId = (typeof ACTION_CARD_IDS)[number];
