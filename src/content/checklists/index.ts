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

function buildItem({ parts, ...definition }: ItemDefinition, guideId: GuideId): ChecklistItem {
  if (!parts) return { ...definition, guideId };
  const { id, need, condition } = definition;
  const bundle = { id, partIds: parts.map((part) => part.id) };
  return {
    ...definition,
    guideId,
    parts: parts.map((part) => ({ ...part, guideId, need, condition, bundle })),
  };
}

export const BUNDLED_ITEMS: readonly ChecklistItem[] = GUIDE_IDS.flatMap((guideId) =>
  ITEMS_BY_GUIDE[guideId].map((definition) => buildItem(definition, guideId)),
);

/** What every home should have. The household questions ask about each. */
export const FIRE_EQUIPMENT_IDS = ['smoke-alarm', 'fire-extinguisher', 'fire-blanket'];
