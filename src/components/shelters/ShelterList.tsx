import { type ReactNode, useMemo, useState } from 'react';

import { useShelterOrigin, useShelterState } from '@/hooks/shelters/useShelters';

import { MissingRegister, OriginNotice, RegisterDate, ShelterAdvice } from './RegisterNotices';
import { ShelterRow } from './ShelterRow';
import { VirtualList } from '../layout/VirtualList';

const INITIAL_ROW_COUNT = 50;

export function ShelterList({ header }: { header: ReactNode }) {
  const { register } = useShelterState();
  const { origin } = useShelterOrigin();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const indexes = useMemo(
    () => register?.listIndexes(origin, rowCount) ?? [],
    [register, origin, rowCount],
  );

  return (
    <VirtualList
      data={indexes}
      keyExtractor={String}
      renderItem={({ item: index }) =>
        register && <ShelterRow isOriginStated shelter={register.getShelter(index)} />
      }
      onEndReached={() => setRowCount(Math.max(rowCount, indexes.length * 2))}
      onEndReachedThreshold={1}
      ListEmptyComponent={<MissingRegister />}
      header={
        <>
          {header}
          <ShelterAdvice />
          {register && <OriginNotice />}
          {register && <RegisterDate register={register} />}
        </>
      }
    />
  );
}
