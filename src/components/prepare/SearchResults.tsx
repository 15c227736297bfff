import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ADVICE_SECTIONS } from '@/content/advice';
import { type ChecklistItem, isApplicable } from '@/domain/prepare/checklist';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { selectHousehold } from '@/redux/prepareSelectors';
import { type AdviceHit, searchPrepare, selectItemSearch } from '@/services/prepare/prepareSearch';

import { ItemLinkRow } from './ItemLinkRow';
import { PagedRows } from './PagedRows';
import { ACTION_CARD_ICONS, NEED_ICONS, SIGNALS_ICON } from './prepareIcons';
import { ListRow } from '../ui/ListRow';
import { MessageCard } from '../ui/MessageCard';
import { PhoneNumberRow } from '../ui/PhoneNumberRow';

/** A whole sentence, since advice that is cut short can lose its condition. */
function getFirstSentence(text: string): string {
  return text.replace(/\. .*/, '.');
}

const AdviceHitRow = memo(function AdviceHitRow({ hit }: { hit: AdviceHit }) {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  if (hit.kind === 'phoneNumber') return <PhoneNumberRow number={hit.id} purpose={hit.purpose} />;
  if (hit.kind === 'signals') {
    return (
      <ListRow
        icon={SIGNALS_ICON}
        title={t('prepare.signals.title')}
        onPress={() => navigation.navigate('Signals')}
      />
    );
  }
  if (hit.kind === 'actionCard') {
    return (
      <ListRow
        icon={ACTION_CARD_ICONS[hit.id]}
        title={t(`prepare.actionCards.names.${hit.id}`)}
        subtitle={t('prepare.actionCards.title')}
        onPress={() => navigation.navigate('ActionCard', { cardId: hit.id })}
      />
    );
  }
  const { icon, title, points } = ADVICE_SECTIONS[hit.id];
  return (
    <ListRow
      icon={icon}
      title={title[language]}
      subtitle={points[0] && getFirstSentence(points[0][language])}
      onPress={() => navigation.navigate('Advice', { adviceId: hit.id })}
    />
  );
});

/** An item that no checklist shows for this household leads to the household instead. */
function InapplicableItemRow({ item }: { item: ChecklistItem }) {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  return (
    <ListRow
      icon={NEED_ICONS[item.need]}
      tone="neutral"
      title={item.title[language]}
      subtitle={t('prepare.search.notApplicable')}
      onPress={() => navigation.navigate('Household')}
    />
  );
}

export const SearchResults = memo(function SearchResults({ query }: { query: string }) {
  const translator = useTranslator();
  const { t, language } = translator;
  const household = useUserData(selectHousehold);
  const searchItems = useUserData((state) => selectItemSearch(state, language));
  const { adviceHits, itemHits } = searchPrepare(query, searchItems, translator);

  if (adviceHits.length + itemHits.length === 0) {
    return <MessageCard icon="search" text={t('prepare.search.noMatches', { query })} />;
  }
  return (
    <>
      <PagedRows
        title={t('prepare.guides.views.advice')}
        entries={adviceHits}
        renderRow={(hit) => <AdviceHitRow key={`${hit.kind}/${hit.id}`} hit={hit} />}
      />
      <PagedRows
        title={t('prepare.search.items')}
        entries={itemHits}
        renderRow={(item) =>
          isApplicable(item, household) ? (
            <ItemLinkRow key={item.id} item={item} />
          ) : (
            <InapplicableItemRow key={item.id} item={item} />
          )
        }
      />
    </>
  );
});
