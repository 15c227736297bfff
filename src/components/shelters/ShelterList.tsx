import { type ReactNode, useMemo, useState } from 'react';

import { useShelterOrigin, useShelterState } from '@/hooks/shelters/useShelters';
import { useTranslator } from '@/hooks/useTranslator';

import { MissingRegister, RegisterDate, ShelterAdvice } from './RegisterNotices';
import { ShelterRow } from './ShelterRow';
import { VirtualList } from '../layout/VirtualList';
import { Notice } from '../ui/Notice';

const INITIAL_ROW_COUNT = 50;

export function ShelterList({ header }: { header: ReactNode }) {
  const { t } = useTranslator();
  const { register } = useShelterState();
  const { origin, centerName } = useShelterOrigin();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const indexes = useMemo(
    () => register?.listIndexes(origin, rowCount) ?? [],
    [register, origin, rowCount],
  );
  const originNotice = origin
    ? centerName && t('shelters.fromCenter', { municipality: centerName })
    : t('shelters.alphabetical');

  return (
    <VirtualList
      data={indexes}
      keyExtractor={String}
      renderItem={({ item: index }) =>
        register && <ShelterRow shelter={register.getShelter(index)} />
      }
      onEndReached={() => setRowCount(Math.max(rowCount, indexes.length * 2))}
      onEndReachedThreshold={1}
      ListEmptyComponent={<MissingRegister />}
      header={
        <>
          {header}
          <ShelterAdvice />
          {originNotice && <Notice tone="neutral" icon="location-outline" text={originNotice} />}
          {register && <RegisterDate register={register} />}
        </>
      }
    />
  );
}
