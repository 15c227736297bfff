import { View } from 'react-native';

import { ADVICE_PAGES } from '@/content/pages';
import type { Advice } from '@/content/types';
import { useTranslator } from '@/hooks/useTranslator';
import { describeSources } from '@/i18n/prepare/adviceText';

import { Typography } from '../ui/Typography';
import { WebLinkRow } from '../ui/WebLinkRow';

function getSiteName(url: string): string {
  return url.replace(/^https:\/\/(?:www\.)?([^/]+).*$/, '$1');
}

export function AdviceCredit({ advice }: { advice: Advice }) {
  const translator = useTranslator();
  const url = ADVICE_PAGES[advice.page][translator.language];
  return (
    <View>
      <Typography variant="caption" isMuted>
        {describeSources(advice, translator)}
      </Typography>
      <WebLinkRow
        url={url}
        title={translator.t('prepare.advice.readMore', { site: getSiteName(url) })}
      />
    </View>
  );
}
