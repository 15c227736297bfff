import { useNavigation } from '@react-navigation/native';

import { getWatchedArea } from '@/domain/alerts/reach';
import type { Finding, SelfCheckResult } from '@/domain/alerts/selfCheck';
import { HAZARDS } from '@/domain/events/event';
import { getMunicipalityName } from '@/domain/places/municipalities';
import { getPlaceName } from '@/domain/places/userArea';
import type { Timestamp } from '@/domain/time/timestamps';
import { useNotificationPermission } from '@/hooks/alerts/useNotificationPermission';
import { useRefresh } from '@/hooks/events/useRefresh';
import { useUserArea } from '@/hooks/places/useUserArea';
import { useNow } from '@/hooks/useClock';
import { useServices } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting, useUserDataDispatch } from '@/hooks/useUserData';
import { PLATFORM_KEY } from '@/i18n/platformKey';
import { formatTime } from '@/i18n/timeFormat';
import { type Settings, updateSettings } from '@/redux/slices/settingsSlice';

import { CheckResultRow } from './CheckResultRow';
import type { Action } from '../ui/Button';

function useRemedies({ channel }: Finding): Partial<Record<SelfCheckResult, Action>> {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const dispatch = useUserDataDispatch();
  const { notifications, openSystemSettings } = useServices();
  const { requestPermission } = useNotificationPermission();
  const { refreshSources } = useRefresh();
  const [hazards] = useSetting('notifyHazards');

  const settingsLabel = t('common.openSystemSettings');
  const openAppSettings = { label: settingsLabel, onPress: openSystemSettings };
  const openNotificationSettings = {
    label: settingsLabel,
    onPress: () => notifications.openSettings(channel),
  };
  const createEnableAction = (changes: Partial<Settings>) => ({
    label: t('alerts.selfCheck.turnOn'),
    onPress: () => dispatch(updateSettings(changes)),
  });

  return {
    denied: openNotificationSettings,
    undetermined: { label: t('alerts.settings.allow'), onPress: requestPermission },
    vmaOff: createEnableAction({ notifyVma: true }),
    newsOff: createEnableAction({ notifyNews: true }),
    weatherOff: createEnableAction({
      notifyWeatherMinLevel: 'orange',
      notifyHazards: hazards.length > 0 ? hazards : [...HAZARDS],
    }),
    channelBlocked: openNotificationSettings,
    channelSilent: openNotificationSettings,
    doNotDisturb: openNotificationSettings,
    soundsOff: openNotificationSettings,
    // iOS lists the switch only after the app has asked once.
    criticalAlertsOff: {
      label: settingsLabel,
      onPress: () => requestPermission().then(openSystemSettings),
    },
    noArea: {
      label: t('status.noAreaAction'),
      onPress: () => navigation.navigate('HomeMunicipality'),
    },
    backgroundBlocked: openAppSettings,
    checkOverdue: openAppSettings,
    sourcesUnavailable: { label: t('alerts.selfCheck.checkNow'), onPress: refreshSources },
  };
}

export function FindingRow({
  finding,
  lastCheckTime,
}: {
  finding: Finding;
  lastCheckTime?: Timestamp;
}) {
  const { subject, result, isPassed, channel } = finding;
  const { t, language } = useTranslator();
  const now = useNow();
  const { localCodes, followedPlaces } = getWatchedArea(useUserArea());
  const [hazards] = useSetting('notifyHazards');
  const remedies = useRemedies(finding);

  const areaNames = [...localCodes.map(getMunicipalityName), ...followedPlaces.map(getPlaceName)];
  const mutedHazards = HAZARDS.filter((hazard) => !hazards.includes(hazard))
    .map((hazard) => t(`alerts.settings.hazards.${hazard}`))
    .join(', ');
  const lines = [
    t(`alerts.selfCheck.results.${result}`, {
      areas: [...new Set(areaNames)].join(', '),
      channel: channel && t(`alerts.channels.${channel}`),
      time: lastCheckTime && formatTime(lastCheckTime, now, language),
    }),
    (result === 'audible' || result === 'checkOverdue') &&
      t(`alerts.platforms.${PLATFORM_KEY}.${result}`),
    subject === 'weather' &&
      isPassed &&
      mutedHazards &&
      t('alerts.selfCheck.mutedHazards', { mutedHazards }),
  ];

  return (
    <CheckResultRow
      title={t(`alerts.selfCheck.subjects.${subject}`)}
      text={lines.filter(Boolean).join(' ')}
      isPassed={isPassed}
      action={remedies[result]}
    />
  );
}
