import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillGroup } from '@/components/form/PillGroup';
import { SwitchRow } from '@/components/form/SwitchRow';
import { BackBar } from '@/components/layout/BackBar';
import { Checklist } from '@/components/prepare/Checklist';
import { ResetChecklistButton, ShareListButton } from '@/components/prepare/ChecklistActions';
import { GuideAdvice } from '@/components/prepare/GuideAdvice';
import { GuideHeader } from '@/components/prepare/GuideHeader';
import { ItemForm } from '@/components/prepare/ItemForm';
import { MissingGuide } from '@/components/prepare/MissingGuide';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { showToast } from '@/components/ui/toasts';
import { type ChecklistItem, GUIDE_IDS, type GuideId } from '@/domain/prepare/checklist';
import { MAX_OWN_ITEMS } from '@/domain/prepare/limits';
import { type Timestamp, toTimestamp } from '@/domain/time/timestamps';
import { useChecklistRows } from '@/hooks/prepare/useChecklistRows';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { SPACE } from '@/theme/metrics';

const GUIDE_VIEWS = ['checklist', 'advice'] as const;

interface GuideProps {
  guideId: GuideId;
  view: (typeof GUIDE_VIEWS)[number];
  highlightedId: string | undefined;
}

function AddItemButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslator();
  const isFull = useUserData((state) => state.prepare.ownItems.length >= MAX_OWN_ITEMS);
  const showLimit = () =>
    showToast({ text: t('prepare.item.limitReached', { limit: MAX_OWN_ITEMS }) });
  return (
    <Button
      appearance="text"
      icon="add"
      label={t('prepare.item.addShort')}
      spokenLabel={t('prepare.item.add')}
      onPress={isFull ? showLimit : onPress}
      style={styles.addButton}
    />
  );
}

function Guide({ guideId, view, highlightedId }: GuideProps) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const [filteredSince, setFilteredSince] = useState<Timestamp | null>(null);
  const [editedItem, setEditedItem] = useState<ChecklistItem | 'new' | null>(null);
  const rows = useChecklistRows(guideId, filteredSince);
  const isFiltered = filteredSince !== null;
  const showsChecklist = view === 'checklist';
  const setParams = (params: object) => navigation.dispatch(CommonActions.setParams(params));

  const header = (
    <>
      <GuideHeader guideId={guideId} />
      <PillGroup
        role="tab"
        label={t('prepare.guides.viewLabel')}
        options={GUIDE_VIEWS}
        value={view}
        getOptionLabel={(option) => t(`prepare.guides.views.${option}`)}
        onChange={(option) => setParams({ view: option })}
      />
      {showsChecklist && (
        <View style={styles.filter}>
          <SwitchRow
            title={t('prepare.checklist.onlyRemaining')}
            value={isFiltered}
            onChange={(isOn) => setFilteredSince(isOn ? toTimestamp(Date.now()) : null)}
          />
        </View>
      )}
    </>
  );
  const checklistFooter = (
    <>
      {rows.length === 0 && (
        <MessageCard icon="checkmark-circle-outline" text={t('prepare.checklist.nothingLeft')} />
      )}
      <ShareListButton guideId={guideId} />
      <ResetChecklistButton guideId={guideId} />
    </>
  );

  return (
    <>
      <BackBar>
        <AddItemButton onPress={() => setEditedItem('new')} />
      </BackBar>
      {/* Both views share one list, so that switching keeps the header and its focus. */}
      <Checklist
        rows={showsChecklist ? rows : []}
        header={header}
        footer={showsChecklist ? checklistFooter : <GuideAdvice guideId={guideId} />}
        highlightedId={highlightedId}
        isFiltered={isFiltered}
        onEditItem={setEditedItem}
      />
      {editedItem && (
        <ItemForm
          guideId={guideId}
          item={editedItem === 'new' ? undefined : editedItem}
          onAdded={(itemId) => setParams({ itemId, view: 'checklist' })}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}

export function GuideScreen({
  route,
}: StaticScreenProps<{ guideId: string; view?: string; itemId?: string }>) {
  const { params } = route;
  const guideId = GUIDE_IDS.find((id) => id === params.guideId.toLowerCase());
  if (!guideId) return <MissingGuide />;
  const view = params.view === 'advice' ? 'advice' : 'checklist';
  return <Guide guideId={guideId} view={view} highlightedId={params.itemId} />;
}

const styles = StyleSheet.create({
  // The row's own padding stands in for the gaps around it.
  filter: { marginTop: -SPACE.sm, marginBottom: -(SPACE.md + SPACE.sm) },
  addButton: { flexShrink: 1 },
});
