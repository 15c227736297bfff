import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@/domain/places/geometry';
import { getMunicipalityName } from '@/domain/places/municipalities';
import { joinSentences } from '@/domain/text/normalization';
import { MINUTE_MS } from '@/domain/time/durations';
import { useLocationSetting, usePositionState } from '@/hooks/places/usePosition';
import { useClockValue } from '@/hooks/useClock';
import { useRuntime, useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import type { PositionState } from '@/services/places/positionTracker';

import { TitleRow } from '../layout/TitleRow';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';

/** About 10 m, which is as fine as a phone's fix. */
const DECIMAL_COUNT = 4;
/** Text that is fixed at the foot must leave room for the steps. */
export const MAX_FOOTER_TEXT_SCALE = 1.3;

function Coordinates({ position }: { position: Position }) {
  const { t } = useTranslator();
  const { lastKnownCodes, lastKnownAt } = useUserData((state) => state.places);
  const [code] = lastKnownCodes;
  const minutes = useClockValue((now) =>
    Math.floor((now - Date.parse(lastKnownAt ?? '')) / MINUTE_MS),
  );
  const ageNote = minutes >= 1 && t('prepare.position.age', { minutes });
  const title = code
    ? t('prepare.position.inMunicipality', { name: getMunicipalityName(code) })
    : t('prepare.position.title');
  const degrees = {
    lat: position.lat.toFixed(DECIMAL_COUNT),
    lon: position.lon.toFixed(DECIMAL_COUNT),
  };
  return (
    <View
      accessible
      role="group"
      aria-label={joinSentences([title, t('prepare.position.spokenCoordinates', degrees), ageNote])}
    >
      <Typography variant="lead" maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}>
        {title}
      </Typography>
      <Typography variant="title" selectable maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}>
        {t('prepare.position.coordinates', degrees)}
      </Typography>
      {ageNote && (
        <Typography variant="captionStrong" maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}>
          {ageNote}
        </Typography>
      )}
    </View>
  );
}

function MissingPosition({ status }: { status: Exclude<PositionState['status'], 'located'> }) {
  const { t } = useTranslator();
  const { openSystemSettings } = useServices();
  const { isEnabled, permission, setLocationEnabled } = useLocationSetting();
  const [isLocating, setIsLocating] = useState(false);
  const shownStatus = isLocating ? 'pending' : status;

  function requestPosition() {
    setIsLocating(true);
    return setLocationEnabled(true).finally(() => setIsLocating(false));
  }

  const action =
    permission === 'denied'
      ? { label: t('prepare.position.allowInSettings'), onPress: openSystemSettings }
      : {
          label: t(isEnabled ? 'common.tryAgain' : 'prepare.position.enable'),
          onPress: requestPosition,
        };
  return (
    <TitleRow>
      <Typography
        variant="caption"
        maxFontSizeMultiplier={MAX_FOOTER_TEXT_SCALE}
        style={styles.status}
      >
        {t(`prepare.position.status.${shownStatus}`)}
      </Typography>
      {shownStatus !== 'pending' && <Button appearance="text" {...action} />}
    </TitleRow>
  );
}

/** The phone's own position, to read out to 112. The home municipality never stands in for it. */
export function PositionReadout() {
  const { positionTracker } = useRuntime();
  const state = usePositionState();
  // The periodic fix can be minutes old.
  useFocusEffect(useCallback(() => void positionTracker.refreshPosition(), [positionTracker]));

  return state.position ? (
    <Coordinates position={state.position} />
  ) : (
    <MissingPosition status={state.status} />
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
