import type { ActionCardId } from '@/content/cards/cardIds';
import type { GuideId, Need } from '@/domain/prepare/checklist';

import type { IconName } from '../ui/Icon';

export const SIGNALS_ICON: IconName = 'volume-high';
export const LIBRARY_ICON: IconName = 'library';

export const GUIDE_ICONS: Record<GuideId, IconName> = {
  crisis: 'home',
  'power-cut': 'flash-off',
  'heightened-alert': 'shield',
};

export const ACTION_CARD_ICONS: Record<ActionCardId, IconName> = {
  vma: 'megaphone',
  'air-raid': 'airplane',
  'power-cut': 'flash-off',
  evacuation: 'exit',
  attack: 'walk',
  'cardiac-arrest': 'heart',
  choking: 'body',
  fire: 'flame',
  bleeding: 'bandage',
};

export const NEED_ICONS: Record<Need, IconName> = {
  water: 'water',
  food: 'restaurant',
  health: 'medkit',
  hygiene: 'sparkles',
  money: 'cash',
  pets: 'paw',
  planning: 'people',
  warmth: 'bed',
  light: 'flashlight',
  communication: 'radio',
  safety: 'shield-checkmark',
  car: 'car',
  knowledge: 'bulb',
  bag: 'bag-handle',
  documents: 'document-text',
  own: 'bookmark',
};
