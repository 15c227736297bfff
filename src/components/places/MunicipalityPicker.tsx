import { type ReactNode, useMemo, useState } from 'react';

import { findCounty, getCountyCode } from '@/domain/places/municipalities';
import { searchMunicipalities } from '@/domain/places/municipalitySearch';
import { useTranslator } from '@/hooks/useTranslator';

import { SearchField } from '../form/SearchField';
import { VirtualList } from '../layout/VirtualList';
import { Divider } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { MessageCard } from '../ui/MessageCard';

interface MunicipalityPickerProps {
  header: ReactNode;
  selectedCodes: readonly (string | null)[];
  onSelect(code: string): void;
}

export function MunicipalityPicker({ header, selectedCodes, onSelect }: MunicipalityPickerProps) {
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchMunicipalities(query), [query]);

  return (
    <VirtualList
      data={matches}
      keyExtractor={({ municipality }) => municipality.code}
      header={
        <>
          {header}
          <SearchField label={t('places.search')} value={query} onChangeText={setQuery} />
        </>
      }
      initialNumToRender={12}
      maxToRenderPerBatch={12}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={<MessageCard icon="search" text={t('places.noMatches', { query })} />}
      renderItem={({ item: { municipality, matchedName } }) => {
        const { code, name } = municipality;
        return (
          <ListRow
            title={name}
            titleLanguage="sv"
            subtitle={[matchedName, findCounty(getCountyCode(code))?.name]
              .filter(Boolean)
              .join(', ')}
            accessory={
              selectedCodes.includes(code) ? <Icon name="checkmark-circle" size={24} /> : undefined
            }
            onPress={() => onSelect(code)}
          />
        );
      }}
    />
  );
}
