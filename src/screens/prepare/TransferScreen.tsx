import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { CopyOpener } from '@/components/prepare/CopyOpener';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/toasts';
import { Typography } from '@/components/ui/Typography';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { saveCopy } from '@/services/prepare/copyTransfer';

export function TransferScreen() {
  const { t } = useTranslator();
  const { store, services } = useRuntime();

  async function handleSave() {
    const name = await saveCopy(services.filePicker, store.getState());
    if (name) showToast({ text: t('transfer.saved', { name }) });
  }

  return (
    <StackScreen>
      <ScreenTitle>{t('transfer.title')}</ScreenTitle>
      <Typography isMuted>{t('transfer.intro')}</Typography>
      <RowCard>
        <ListRow
          icon="download"
          title={t('transfer.save')}
          subtitle={t('transfer.saveText')}
          onPress={handleSave}
        />
      </RowCard>
      <CopyOpener />
    </StackScreen>
  );
}
