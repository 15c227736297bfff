import type { LocalizedText } from '@/domain/prepare/localizedText';

import type { AdviceId } from '../advice';
import type { Advice } from '../types';
import type { ActionCardId } from './cardIds';

/** A button after the last step, to the card that it may lead to. */
interface CardLink {
  cardId: ActionCardId;
  partId?: string;
  label: LocalizedText;
}

/** The steps for another situation, shown below a card's main steps. */
export interface CardPart extends Pick<Advice, 'points' | 'keywords'> {
  id: string;
  /** A search hit shows it alone, so it must name its own condition. */
  title: LocalizedText;
  shortTitle: LocalizedText;
  nextSteps?: CardLink;
}

/** A "Do this now" card. Its points are steps, in order. */
export interface ActionCard extends Advice {
  /** Whom or what the main steps are for. Set it when the card has `parts`. */
  heading?: LocalizedText;
  parts?: readonly CardPart[];
  nextSteps?: CardLink;
  relatedAdviceIds: readonly AdviceId[];
  /** Keeps the screen awake, since the helper's hands are busy. */
  isFirstAid?: boolean;
}
