import { useState } from 'react';

import { type GuideId, includeParts } from '@/domain/prepare/checklist';
import { isMissing } from '@/domain/prepare/shortfall';
import { useChecklistValue } from '@/hooks/prepare/useChecklist';
import { useChecklistExport } from '@/hooks/prepare/useChecklistExport';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData, useUserDataDispatch } from '@/hooks/useUserData';
import { selectAllItems } from '@/redux/prepareSelectors';
import { clearTicks } from '@/redux/slices/prepareSlice';

import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** For one guide, or for all guides when `guideId` is omitted. Hidden when nothing is missing. */
export function ShareListButton({ guideId }: { guideId?: GuideId }) {
  const { t } = useTranslator();
  const { shareShoppingList } = useChecklistExport();
  const isComplete = useChecklistValue(
    (items, state) => !items.some((item) => isMissing(item, state)),
    guideId,
  );
  if (isComplete) return null;
  return (
    <Button
      appearance="outlined"
      icon="share-outline"
      label={t('prepare.shoppingList.share')}
      onPress={() => shareShoppingList(guideId)}
    />
  );
}

export function ResetChecklistButton({ guideId }: { guideId: GuideId }) {
  const { t } = useTranslator();
  const dispatch = useUserDataDispatch();
  // Includes the items that do not apply now, so that none returns ticked.
  const allItems = useUserData(selectAllItems);
  const [isConfirming, setIsConfirming] = useState(false);

  function resetChecklist() {
    const guideItems = allItems.filter((item) => item.guideId === guideId);
    dispatch(clearTicks(includeParts(guideItems).map(({ id }) => id)));
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        appearance="destructiveText"
        label={t('prepare.checklist.reset')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('prepare.checklist.resetTitle')}
          message={t('prepare.checklist.resetMessage', {
            guide: t(`prepare.guides.names.${guideId}`),
          })}
          confirmLabel={t('prepare.checklist.resetConfirm')}
          onConfirm={resetChecklist}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
