import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';

import { BackBar } from '@/components/layout/BackBar';
import { ScrollContent } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';

/** The in-app browser. It has no path, so a link from outside cannot show a page in the app. */
export function WebPageScreen({ route }: StaticScreenProps<{ url: string }>) {
  const { url } = route.params;
  const { t } = useTranslator();
  const { BrowserView, openUrl } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const retryAction = { label: t('common.tryAgain'), onPress: () => setHasFailed(false) };

  return (
    <>
      <BackBar>
        <Button appearance="text" label={t('common.openInBrowser')} onPress={() => openUrl(url)} />
      </BackBar>
      {hasFailed ? (
        <ScrollContent>
          <Notice tone="moderate" text={t('common.pageFailed')} action={retryAction} />
        </ScrollContent>
      ) : (
        <BrowserView url={url} onError={() => setHasFailed(true)} />
      )}
    </>
  );
}
