import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import type { CalendarDate } from '@/domain/prepare/calendarDate';
import {
  type ChecklistItem,
  DATE_KINDS,
  type DateKind,
  type GuideId,
} from '@/domain/prepare/checklist';
import { parseDateInput } from '@/domain/prepare/dateInput';
import { getReminderTime } from '@/domain/prepare/dueDates';
import { usePermissionProblem } from '@/hooks/alerts/useNotificationPermission';
import { useToday } from '@/hooks/prepare/useChecklist';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData, useUserDataDispatch } from '@/hooks/useUserData';
import { formatDate } from '@/i18n/timeFormat';
import {
  createOwnItemId,
  removeOwnItem,
  restoreOwnItem,
  saveItemDetails,
  saveOwnItem,
} from '@/redux/slices/prepareSlice';

import { createItemSchema } from './formSchemas';
import { ControlledTextField } from '../form/ControlledTextField';
import { DateField } from '../form/DateField';
import { FormSheet } from '../form/FormSheet';
import { PillGroup } from '../form/PillGroup';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/toasts';
import { Typography } from '../ui/Typography';

interface ItemFormProps {
  guideId: GuideId;
  /** Omitted for a new own item. */
  item?: ChecklistItem;
  onAdded(itemId: string): void;
  onClose(): void;
}

function getDefaultDateKind(item: ChecklistItem | undefined): DateKind {
  return !item || ['own', 'food', 'health'].includes(item.need) ? 'bestBefore' : 'checkBy';
}

function ReminderStatus({ date }: { date: CalendarDate }) {
  const { t, language } = useTranslator();
  const permissionProblem = usePermissionProblem();
  const reminderTime = getReminderTime(date, useNow());
  if (!reminderTime) return null;
  if (permissionProblem) {
    return <Notice text={t('prepare.dates.noPermission')} action={permissionProblem.action} />;
  }
  return (
    <Typography variant="caption" isMuted>
      {t('prepare.dates.reminder', { date: formatDate(reminderTime, language) })}
    </Typography>
  );
}

/** Renders nothing unless `itemId` is a saved own item. */
function DeleteItemButton({ itemId, onDeleted }: { itemId: string; onDeleted(): void }) {
  const { t } = useTranslator();
  const dispatch = useUserDataDispatch();
  const { ownItems, ticks, details } = useUserData((state) => state.prepare);
  const index = ownItems.findIndex(({ id }) => id === itemId);
  const item = ownItems[index];
  if (!item) return null;

  const deleteItem = () => {
    const snapshot = { item, index, tick: ticks[itemId], details: details[itemId] };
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

/** Edits the note and date of any item, and the name of an own item. */
export function ItemForm({ guideId, item, onAdded, onClose }: ItemFormProps) {
  const { t, language } = useTranslator();
  const dispatch = useUserDataDispatch();
  // Fixed for the life of the form, so that a double tap on Save adds one item.
  const [itemId] = useState(() => item?.id ?? createOwnItemId());
  const details = useUserData((state) => state.prepare.details[itemId]);
  const isOwn = !item || item.need === 'own';

  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(createItemSchema(t, useToday())),
    defaultValues: {
      title: item?.title[language] ?? '',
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

  const saveItem = handleSubmit(({ title, note, date, dateKind }) => {
    if (isOwn) dispatch(saveOwnItem({ id: itemId, guideId, title }));
    dispatch(saveItemDetails({ itemId, note, date: date || null, dateKind }));
    onClose();
    if (!item) onAdded(itemId);
  });

  const ownTitle = t(item ? 'prepare.item.edit' : 'prepare.item.add');
  return (
    <FormSheet
      title={isOwn ? ownTitle : t('prepare.item.details')}
      isDirty={formState.isDirty}
      onSubmit={saveItem}
      onClose={onClose}
    >
      {isOwn ? (
        <ControlledTextField
          control={control}
          name="title"
          label={t('prepare.item.name')}
          autoFocus={!item}
        />
      ) : (
        <Typography variant="lead">{item.title[language]}</Typography>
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
          <ReminderStatus date={parsedDate} />
        </>
      )}
      <ControlledTextField control={control} name="note" label={t('prepare.item.note')} multiline />
      <DeleteItemButton itemId={itemId} onDeleted={onClose} />
    </FormSheet>
  );
}
