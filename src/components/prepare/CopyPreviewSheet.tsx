import isEqual from 'fast-deep-equal';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMunicipalityName } from '@/domain/places/municipalities';
import { getPlaceName } from '@/domain/places/userArea';
import { findDeletions } from '@/domain/prepare/merge';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { formatList } from '@/i18n/listFormat';
import { type Change, describeChanges } from '@/i18n/prepare/changeText';
import type { Translator } from '@/i18n/translator';
import type { UserDataCopy } from '@/redux/copyDocument';
import { selectAllItems } from '@/redux/prepareSelectors';
import type { RootState } from '@/redux/rootReducer';
import { mergeCopy, previewMerge } from '@/services/prepare/copyTransfer';
import { SPACE } from '@/theme/metrics';

import { PagedCard } from './PagedRows';
import { SwitchRow } from '../form/SwitchRow';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Typography } from '../ui/Typography';

const FIRST_PAGE_SIZE = 12;

interface CopyPreviewSheetProps {
  copy: UserDataCopy;
  restoresSettings: boolean;
  onClose(): void;
}

function describeRestoredSettings(local: UserDataCopy, next: UserDataCopy, { t }: Translator) {
  const { settings, places } = next;
  if (isEqual([settings, places], [local.settings, local.places])) return [];
  const placeNames = [
    ...(settings.homeMunicipality ? [getMunicipalityName(settings.homeMunicipality)] : []),
    ...places.followedPlaces.map(getPlaceName),
  ];
  const title = t('transfer.preview.settings');
  return [{ key: 'settings', title, previousText: '', nextText: placeNames.join(', ') }];
}

function listChanges(
  local: RootState,
  { copy, restoresSettings }: CopyPreviewSheetProps,
  translator: Translator,
): Change[] {
  const next = previewMerge(local, copy, { restoresSettings, appliesDeletions: false });
  const items = selectAllItems({ ...local, ...next });
  return [
    ...describeRestoredSettings(local, next, translator),
    ...describeChanges(local.prepare, next.prepare, items, translator),
  ];
}

function ChangeGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Typography variant="label" isMuted role="heading">
        {title}
      </Typography>
      {children}
    </View>
  );
}

function ChangeRows({ title, changes }: { title: string; changes: readonly Change[] }) {
  const { t } = useTranslator();
  const renderRow = ({ key, title: entryTitle, previousText, nextText }: Change) => (
    <View key={key} accessible style={styles.change}>
      <Typography variant="label">{entryTitle}</Typography>
      {previousText ? (
        <>
          <Typography variant="caption" isMuted>
            {t('transfer.preview.previous', { text: previousText })}
          </Typography>
          <Typography variant="caption">
            {nextText
              ? t('transfer.preview.next', { text: nextText })
              : t('transfer.preview.cleared')}
          </Typography>
        </>
      ) : (
        nextText !== '' && <Typography variant="caption">{nextText}</Typography>
      )}
    </View>
  );
  if (changes.length === 0) return null;
  return (
    <ChangeGroup title={title}>
      <PagedCard entries={changes} firstPageSize={FIRST_PAGE_SIZE} renderRow={renderRow} />
    </ChangeGroup>
  );
}

/** Shows what merging `copy` would change, and merges it on request. */
export function CopyPreviewSheet(props: CopyPreviewSheetProps) {
  const { copy, restoresSettings, onClose } = props;
  const translator = useTranslator();
  const { t } = translator;
  const { store } = useRuntime();
  const [changes] = useState(() => listChanges(store.getState(), props, translator));
  const [deletions] = useState(() => findDeletions(store.getState().prepare, copy.prepare));
  const [appliesDeletions, setAppliesDeletions] = useState(false);

  if (changes.length + deletions.length === 0) {
    return (
      <Sheet
        title={t('transfer.preview.nothingNewTitle')}
        footer={<Button label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <Typography>{t('transfer.preview.nothingNew')}</Typography>
      </Sheet>
    );
  }

  function confirmMerge() {
    mergeCopy(store, copy, { restoresSettings, appliesDeletions });
    onClose();
  }

  const footer = (
    <>
      <Button
        label={t(`transfer.preview.${restoresSettings ? 'restore' : 'merge'}`)}
        onPress={confirmMerge}
      />
      <Button appearance="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );
  const names = formatList(
    deletions.map(({ name }) => name),
    translator,
  );
  return (
    <Sheet title={t('transfer.preview.title')} footer={footer} onClose={onClose}>
      {/* Focusable, since it may hold no control through which a keyboard could scroll it. */}
      <View tabIndex={0} style={styles.groups}>
        {deletions.length > 0 && (
          <ChangeGroup title={t('transfer.preview.deleted')}>
            <RowCard>
              <SwitchRow
                title={t('transfer.preview.applyDeletions')}
                subtitle={t(`transfer.preview.${appliesDeletions ? 'willDelete' : 'willKeep'}`, {
                  names,
                })}
                value={appliesDeletions}
                onChange={setAppliesDeletions}
              />
            </RowCard>
          </ChangeGroup>
        )}
        <ChangeRows
          title={t('transfer.preview.changed')}
          changes={changes.filter(({ previousText }) => previousText)}
        />
        <ChangeRows
          title={t('transfer.preview.added')}
          changes={changes.filter(({ previousText }) => !previousText)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACE.lg },
  group: { gap: SPACE.sm },
  change: { paddingVertical: SPACE.sm },
});
