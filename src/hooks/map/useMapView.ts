import { useState } from 'react';

import { useServices } from '../useRuntime';
import { useTranslator } from '../useTranslator';

/** `MapView` is null without a key or after a load error; `notice` then says why. */
export function useMapView() {
  const { t } = useTranslator();
  const { MapView } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const retryAction = { label: t('common.tryAgain'), onPress: () => setHasFailed(false) };
  return {
    MapView: hasFailed ? null : MapView,
    onLoadError: () => setHasFailed(true),
    notice: hasFailed
      ? { text: t('map.failed'), action: retryAction }
      : { text: t('map.unavailable') },
  };
}
