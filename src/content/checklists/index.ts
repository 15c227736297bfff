import { type ChecklistItem, GUIDE_IDS, type GuideId } from '@/domain/prepare/checklist';

import type { ItemDefinition } from '../types';
import { CRISIS_ITEMS } from './crisisItems';
import { HEIGHTENED_ALERT_ITEMS } from './heightenedAlertItems';
import { POWER_CUT_ITEMS } from './powerCutItems';

const ITEMS_BY_GUIDE: Record<GuideId, readonly ItemDefinition[]> = {
  crisis: CRISIS_ITEMS,
  'power-cut': POWER_CUT_ITEMS,
  'heightened-alert': HEIGHTENED_ALERT_ITEMS,
};

export const BUNDLED_ITEMS: readonly ChecklistItem[] = GUIDE_IDS.flatMap((guideId) =>
  ITEMS_BY_GUIDE[guideId].map((item) => ({ ...item, guideId })),
);
