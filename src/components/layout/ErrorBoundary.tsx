import { Component, type ReactNode } from 'react';

import { useTranslator } from '@/hooks/useTranslator';
import { logError } from '@/services/diagnostics/errorLog';

import { ScrollContent } from './ScrollScreen';
import { Button } from '../ui/Button';
import { RowCard } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { EmergencyNumberRow, InformationNumberRow } from '../ui/PhoneNumberRow';
import { Typography } from '../ui/Typography';

interface ErrorBoundaryProps {
  /** Offered when the failed screen covers the tab bar. */
  onBack?(): void;
  children: ReactNode;
}

function RecoveryView({ onRetry, onBack }: { onRetry(): void; onBack?(): void }) {
  const { t } = useTranslator();
  return (
    <ScrollContent>
      <IconCircle name="build" size={56} tone="neutral" />
      <Typography variant="title" role="heading">
        {t('common.recovery.title')}
      </Typography>
      <Typography variant="lead">{t('common.recovery.message')}</Typography>
      <RowCard>
        <EmergencyNumberRow />
        <InformationNumberRow />
      </RowCard>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {onBack && <Button label={t('common.back')} appearance="outlined" onPress={onBack} />}
    </ScrollContent>
  );
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    logError('Render screen', error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryView onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />
    );
  }
}
