import type Ionicons from '@expo/vector-icons/Ionicons';

import type { ChecklistItem } from '@/domain/prepare/checklist';
import type { LocalizedText } from '@/domain/prepare/localizedText';

import type { AdvicePage } from './pages';
import type { AdviceSource } from './sources';

export type ContentIcon = keyof typeof Ionicons.glyphMap;

export interface AdvicePoint extends LocalizedText {
  /** Not confirmed in a Swedish authority's own text, so it is excluded from the credit. */
  isSecondary?: boolean;
}

export interface Advice {
  points: readonly AdvicePoint[];
  sources: readonly AdviceSource[];
  page: AdvicePage;
  /** Required wherever the points mention heating, cooking or candles. */
  hasFlameWarning?: boolean;
}

export interface AdviceSection extends Advice {
  icon: ContentIcon;
  title: LocalizedText;
  /** Search terms that the title lacks. */
  keywords: LocalizedText;
}

export interface ItemDefinition extends Omit<ChecklistItem, 'guideId'> {
  hint: LocalizedText;
}
