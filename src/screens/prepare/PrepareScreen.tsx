import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { ScrollContent } from '@/components/layout/ScrollScreen';
import { TitleRow } from '@/components/layout/TitleRow';
import { PrepareOverview } from '@/components/prepare/PrepareOverview';
import { SearchResults } from '@/components/prepare/SearchResults';
import { useTranslator } from '@/hooks/useTranslator';

export function PrepareScreen({ navigation }: BottomTabScreenProps<ParamListBase>) {
  const { t } = useTranslator();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  // An old search must not hide the "Do this now" cards from someone who taps the tab.
  useEffect(() => navigation.addListener('tabPress', () => setSearchText('')), [navigation]);

  return (
    <ScrollContent ref={scrollRef}>
      <TitleRow>
        <ScreenTitle>{t('common.tabs.Prepare')}</ScreenTitle>
      </TitleRow>
      <SearchField
        label={t('prepare.search.label')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {query ? <SearchResults query={query} /> : <PrepareOverview />}
    </ScrollContent>
  );
}
