import type { ActionCardId } from './cardIds';
import { FIRST_AID_CARDS } from './firstAid';
import { HOME_CARDS } from './home';
import { PUBLIC_DANGER_CARDS } from './publicDanger';
import type { ActionCard } from './types';

export const ACTION_CARDS: Record<ActionCardId, ActionCard> = {
  ...PUBLIC_DANGER_CARDS,
  ...FIRST_AID_CARDS,
  ...HOME_CARDS,
};
