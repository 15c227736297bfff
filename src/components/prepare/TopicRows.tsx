// Rows that open a topic. None quotes the advice, since an excerpt can lose its condition.
import { useNavigation } from '@react-navigation/native';

import { ADVICE_SECTIONS, type AdviceId } from '@/content/advice';
import type { ActionCardId } from '@/content/cards/cardIds';
import type { CardPart } from '@/content/cards/types';
import { useTranslator } from '@/hooks/useTranslator';

import { ACTION_CARD_ICONS, SIGNALS_ICON } from './prepareIcons';
import { ListRow } from '../ui/ListRow';

interface TopicRowProps {
  /** Replaces the topic's own title. */
  title?: string;
  subtitle?: string;
  testID?: string;
}

export function ActionCardRow({
  cardId,
  part,
  ...rowProps
}: TopicRowProps & { cardId: ActionCardId; part?: CardPart }) {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  return (
    <ListRow
      icon={ACTION_CARD_ICONS[cardId]}
      title={part?.title[language] ?? t(`prepare.actionCards.names.${cardId}`)}
      {...rowProps}
      onPress={() => navigation.navigate('ActionCard', { cardId, part: part?.id })}
    />
  );
}

export function AdviceRow({ adviceId, ...rowProps }: TopicRowProps & { adviceId: AdviceId }) {
  const navigation = useNavigation();
  const { language } = useTranslator();
  const { icon, title } = ADVICE_SECTIONS[adviceId];
  return (
    <ListRow
      icon={icon}
      title={title[language]}
      {...rowProps}
      onPress={() => navigation.navigate('Advice', { adviceId })}
    />
  );
}

export function SignalsRow({ testID }: Pick<TopicRowProps, 'testID'>) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <ListRow
      testID={testID}
      icon={SIGNALS_ICON}
      title={t('prepare.signals.title')}
      subtitle={t('prepare.signals.summary')}
      onPress={() => navigation.navigate('Signals')}
    />
  );
}
