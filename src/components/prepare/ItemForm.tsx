import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import {
  type ChecklistItem,
  DATE_KINDS,
  type DateKind,
  type GuideId,
} from '@/domain/prepare/checklist';
import { parseDateInput } from '@/domain/prepare/dateInput';
import { captureItem, recordQuantity } from '@/domain/prepare/itemEdits';
import { getMeasure } from '@/domain/prepare/stock';
import { useChecklistReader, useItemEditor } from '@/hooks/prepare/useChecklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData, useUserDataDispatch } from '@/hooks/useUserData';
import { describeNeed, getQuantityTexts } from '@/i18n/prepare/stockText';
import {
  createOwnItemId,
  removeOwnItem,
  restoreOwnItem,
  saveOwnItem,
} from '@/redux/slices/prepareSlice';

import { createItemSchema } from './formSchemas';
import { DateConsequence } from './ReminderNotices';
import { ControlledTextField } from '../form/ControlledTextField';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { PillGroup } from '../form/PillGroup';
import { createSchemaResolver } from '../form/schemaResolver';
import { Button } from '../ui/Button';
import { showToast } from '../ui/toasts';

interface ItemFormProps {
  guideId: GuideId;
  /** Omitted for a new own item. */
  item?: ChecklistItem;
  onAdded?(itemId: string): void;
  onClose(): void;
}

function getDefaultDateKind(item: ChecklistItem | undefined): DateKind {
  return !item || ['own', 'food', 'health'].includes(item.need) ? 'bestBefore' : 'checkBy';
}

/** Renders nothing unless `itemId` is a saved own item. */
function DeleteItemButton({ itemId, onDeleted }: { itemId: string; onDeleted(): void }) {
  const { t } = useTranslator();
  const dispatch = useUserDataDispatch();
  const data = useUserData((state) => state.prepare);
  const { ownItems } = data;
  const index = ownItems.findIndex(({ id }) => id === itemId);
  const item = ownItems[index];
  if (!item) return null;

  const deleteItem = () => {
    const snapshot = { item, index, records: captureItem(itemId, data) };
    dispatch(removeOwnItem(itemId));
    onDeleted();
    showToast({
      text: t('prepare.item.removed', { title: item.title }),
      onUndo: () => dispatch(restoreOwnItem(snapshot)),
    });
  };
  return (
    <Button appearance="destructiveText" label={t('prepare.item.remove')} onPress={deleteItem} />
  );
}

/** Edits the amount, date and note of any item, and the name of an own item. */
export function ItemForm({ guideId, item, onAdded, onClose }: ItemFormProps) {
  const translator = useTranslator();
  const { t, language } = translator;
  const applyEdits = useItemEditor();
  const dispatch = useUserDataDispatch();
  // Fixed for the life of the form, so that a double tap on Save adds one item.
  const [itemId] = useState(() => item?.id ?? createOwnItemId());
  const [state] = useState(useChecklistReader());
  const details = state.details[itemId];
  const measure = item ? getMeasure(item, state.household) : null;
  const quantityTexts = getQuantityTexts(itemId, state, measure?.scale ?? 1, language);
  const isOwn = !item || item.need === 'own';

  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(createItemSchema(t, state.today, measure)),
    defaultValues: {
      title: item?.title[language] ?? '',
      quantity: quantityTexts.value,
      note: details?.note ?? '',
      date: details?.date ?? '',
      dateKind: details?.dateKind ?? getDefaultDateKind(item),
    },
  });
  const {
    ref: dateInputRef,
    value: dateText,
    onChange: setDateText,
  } = useController({ control, name: 'date' }).field;
  const dateKindField = useController({ control, name: 'dateKind' }).field;
  const parsedDate = parseDateInput(dateText);
  const isQuantityEdited = formState.dirtyFields.quantity;

  const saveItem = handleSubmit(({ title, quantity, note, date, dateKind }) => {
    if (isOwn) dispatch(saveOwnItem({ id: itemId, guideId, title }));
    applyEdits((_state, now) => [
      { itemId, details: { note, date: date || null, dateKind } },
      ...(isQuantityEdited ? [recordQuantity(itemId, quantity, now)] : []),
    ]);
    onClose();
    if (!item) onAdded?.(itemId);
  });

  const ownTitle = t(item ? 'prepare.item.edit' : 'prepare.item.add');
  return (
    <FormSheet
      title={isOwn ? ownTitle : item.title[language]}
      isDirty={formState.isDirty}
      onSubmit={saveItem}
      onClose={onClose}
    >
      {isOwn && (
        <ControlledTextField
          control={control}
          name="title"
          label={t('prepare.item.name')}
          autoFocus={!item}
        />
      )}
      {item && measure && (
        <ControlledTextField
          control={control}
          name="quantity"
          label={t('supplies.stock.fieldLabel', {
            unit: t(`supplies.stock.unitNames.${measure.unit}`),
          })}
          hint={
            item.parts
              ? t('supplies.food.otherField')
              : t('supplies.stock.needed', { amount: describeNeed(item, state, translator) })
          }
          placeholder={quantityTexts.placeholder}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      <DateField
        ref={dateInputRef}
        label={t('prepare.dates.label')}
        value={dateText}
        error={formState.errors.date?.message}
        onChange={setDateText}
      />
      {parsedDate && (
        <>
          <PillGroup
            role="radio"
            label={t('prepare.dates.kindLabel')}
            options={DATE_KINDS}
            value={dateKindField.value}
            getOptionLabel={(kind: DateKind) => t(`prepare.dates.kinds.${kind}`)}
            onChange={dateKindField.onChange}
          />
          <DateConsequence date={parsedDate} />
        </>
      )}
      <ControlledTextField control={control} name="note" label={t('prepare.item.note')} multiline />
      <DeleteItemButton itemId={itemId} onDeleted={onClose} />
    </FormSheet>
  );
}
