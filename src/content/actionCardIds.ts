// Kept apart from the cards, so that the tab lists them without evaluating any advice.
export const ACTION_CARD_IDS = ['vma', 'air-raid', 'power-cut', 'evacuation', 'bleeding'] as const;
export type ActionCardId = (typeof ACTION_CARD_IDS)[number];
