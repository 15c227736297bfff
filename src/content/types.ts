import type { ChecklistItem } from '@/domain/prepare/checklist';
import type { LocalizedText } from '@/domain/prepare/localizedText';
import type { IconName } from '@/theme/icons';

import type { AdvicePage } from './pages';
import type { AdviceSource } from './sources';

export interface PhoneNumber {
  number: string;
  purpose: LocalizedText;
}

export interface Advice {
  /** `isPreparation` marks what can be done before a forecast hazard starts. */
  points: readonly (LocalizedText & { isPreparation?: boolean })[];
  /** What people call the topic, separated by commas. A phrase needs all its words in a query. */
  keywords: LocalizedText;
  /** Everyone whose advice the points draw on, official or not. */
  sources: readonly AdviceSource[];
  page: AdvicePage;
  /** Required wherever the points mention heating, cooking or candles. */
  hasFlameWarning?: boolean;
  /** Set only where a life may be in danger, since needless calls block the line. */
  hasEmergencyCall?: boolean;
  /** Shows the points as numbered steps, each with its first sentence in large type. */
  isOrdered?: boolean;
  /** Set where the advice is to stay inside, which is wrong for the same danger indoors. */
  isOutdoorDanger?: boolean;
  phoneNumbers?: readonly PhoneNumber[];
  links?: readonly { page: AdvicePage; title: LocalizedText; languageNames?: string }[];
}

export interface AdviceSection extends Advice {
  icon: IconName;
  title: LocalizedText;
}

/** A part takes its guide, need and condition from its bundle. */
export type PartDefinition = Pick<ChecklistItem, 'id' | 'title' | 'hint' | 'pack'>;

export interface ItemDefinition extends Omit<ChecklistItem, 'guideId' | 'parts' | 'bundle'> {
  hint: LocalizedText;
  parts?: readonly PartDefinition[];
}
