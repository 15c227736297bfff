import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { lastMerge } from '@/services/prepare/copyTransfer';

import { Section } from '../layout/Section';
import { ToolRow } from '../prepare/ToolRow';
import { RowCard } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { hideToast } from '../ui/toasts';
import { Typography } from '../ui/Typography';

export function AboutSettings() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { services, clearLocalData } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Section title={t('settings.about')}>
      <RowCard>
        <ListRow
          icon="library"
          title={t('settings.sources.title')}
          onPress={() => navigation.navigate('Sources')}
        />
        <ListRow
          icon="lock-closed"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ToolRow toolId="copy" />
        <ListRow
          icon="trash"
          tone="extreme"
          title={t('settings.clear.action')}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      <Typography variant="caption" isMuted>
        {t('settings.independence')}
      </Typography>
      <Typography variant="caption" isMuted>
        {t('settings.version', { version: services.config.version })}
      </Typography>
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.clear.title')}
          message={t('settings.clear.message')}
          confirmLabel={t('settings.clear.confirm')}
          onConfirm={() => {
            setIsConfirming(false);
            // A pending undo would store what it holds again.
            hideToast();
            lastMerge.set(null);
            return clearLocalData();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
