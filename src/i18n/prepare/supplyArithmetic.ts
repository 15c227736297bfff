import type { ChecklistState } from '@/domain/prepare/checklist';
import { calculateListedKcal, DAILY_KCAL, getOtherFoodRations } from '@/domain/prepare/stock';
import type { Supply } from '@/domain/prepare/supplyDays';

import type { Translator } from '../translator';
import { formatQuantity } from './prepareText';
import { roundDown } from './stockText';

/** The steps that give a supply's days. */
export function describeArithmetic(
  { item, amount, held, dayCount }: Supply,
  state: ChecklistState,
  translator: Translator,
): { label: string; value: string }[] {
  const { t, language } = translator;
  const { memberCount, memberKind, rate } = amount;
  const formatDays = (count: number) => formatQuantity(roundDown(count), 'days', translator);
  const formatDivision = (total: number, dailyRate: number, unit: 'litres' | 'kcal') =>
    t('supplies.days.division', {
      held: formatQuantity(total, unit, translator),
      members: formatQuantity(memberCount, memberKind, translator),
      rate: formatQuantity(dailyRate, unit, translator),
      days: formatDays(total / (memberCount * dailyRate)).replace(' ', '\u00a0'),
    });

  if (rate) {
    return [
      { label: t('supplies.days.minimumRate'), value: formatDivision(held, rate.min, 'litres') },
      { label: t('supplies.days.upperRate'), value: formatDivision(held, rate.max, 'litres') },
    ];
  }
  if (!item.parts) return [{ label: item.title[language], value: formatDays(dayCount) }];
  return [
    {
      label: t('supplies.days.listedFood'),
      value: formatDivision(calculateListedKcal(item, state), DAILY_KCAL, 'kcal'),
    },
    {
      label: t('supplies.food.other'),
      value: `+ ${formatDays(getOtherFoodRations(item.id, state) / memberCount)}`,
    },
  ];
}
