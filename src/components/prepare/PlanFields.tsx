import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ADVICE_PAGES } from '@/content/pages';
import { PLAN_FIELDS, type PlanField } from '@/domain/prepare/plan';
import { joinSentences } from '@/domain/text/normalization';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData, useUserDataDispatch } from '@/hooks/useUserData';
import { formatPlanValue } from '@/i18n/prepare/prepareText';
import { updatePlan } from '@/redux/slices/prepareSlice';
import { SPACE } from '@/theme/metrics';

import { createPlanFieldSchema } from './formSchemas';
import { ControlledTextField } from '../form/ControlledTextField';
import { FormSheet } from '../form/FormSheet';
import { createSchemaResolver } from '../form/schemaResolver';
import { RowCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { WebLinkRow } from '../ui/WebLinkRow';

function usePlanField(field: PlanField) {
  const { t, language } = useTranslator();
  return {
    label: t(`prepare.plan.fields.${field}`),
    hint: t(`prepare.plan.hints.${field}`),
    value: useUserData((state) => formatPlanValue(state.prepare.plan, field, language)),
  };
}

function PlanFieldForm({ field, onClose }: { field: PlanField; onClose(): void }) {
  const { t } = useTranslator();
  const dispatch = useUserDataDispatch();
  const { label, hint, value } = usePlanField(field);
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(createPlanFieldSchema(field, t)),
    defaultValues: { value },
  });

  const saveField = handleSubmit((values) => {
    dispatch(updatePlan({ [field]: values.value }));
    onClose();
  });

  return (
    <FormSheet
      title={t('prepare.plan.title')}
      isDirty={formState.isDirty}
      onSubmit={saveField}
      onClose={onClose}
    >
      <ControlledTextField
        control={control}
        name="value"
        label={label}
        autoFocus
        multiline={field === 'notes'}
        inputMode={field === 'radioFrequency' ? 'decimal' : 'text'}
      />
      <Typography isMuted>{hint}</Typography>
    </FormSheet>
  );
}

function PlanFieldRow({ field, onPress }: { field: PlanField; onPress(): void }) {
  const { label, hint, value } = usePlanField(field);
  const isEmpty = value === '';
  return (
    <Touchable label={joinSentences([label, value || hint])} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Typography variant={isEmpty ? 'label' : 'caption'} isMuted={!isEmpty}>
          {label}
        </Typography>
        <Typography variant={isEmpty ? 'caption' : 'lead'} isMuted={isEmpty}>
          {value || hint}
        </Typography>
      </View>
      <Icon name={isEmpty ? 'add-circle-outline' : 'create-outline'} size={22} />
    </Touchable>
  );
}

export function PlanFields() {
  const { t, language } = useTranslator();
  const [editedField, setEditedField] = useState<PlanField | null>(null);
  return (
    <>
      <RowCard>
        {PLAN_FIELDS.map((field) => (
          <PlanFieldRow key={field} field={field} onPress={() => setEditedField(field)} />
        ))}
      </RowCard>
      <RowCard>
        <WebLinkRow url={ADVICE_PAGES.radio[language]} title={t('prepare.plan.frequencyList')} />
      </RowCard>
      {editedField && <PlanFieldForm field={editedField} onClose={() => setEditedField(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  texts: { flex: 1 },
});
