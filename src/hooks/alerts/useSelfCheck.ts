import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getWatchedArea } from '@/domain/alerts/announcements';
import { getMunicipalityName } from '@/domain/places/municipalities';
import { getPlaceName } from '@/domain/places/userArea';
import { HOUR_MS } from '@/domain/time/durations';
import { formatTime } from '@/i18n/timeFormat';
import { readLastBackgroundCheck } from '@/services/alerts/backgroundCheck';

import { useUserArea } from '../places/useUserArea';
import { useNow } from '../useClock';
import { useServices } from '../useRuntime';
import { useTranslator } from '../useTranslator';
import { useSetting } from '../useUserData';
import { usePermissionProblem } from './useNotificationPermission';

/** A longer gap suggests that the system is holding the app back. */
const MAX_HEALTHY_CHECK_AGE_MS = 3 * HOUR_MS;

interface SelfCheckStep {
  title: string;
  text: string;
  isPassed: boolean;
  /** The remedy, offered only when the step has not passed. */
  action?: { label: string; onPress(): unknown };
}

function useSystemState() {
  const { notifications, background, storage } = useServices();
  return useQuery({
    queryKey: ['selfCheck'],
    queryFn: async () => ({
      blockedChannels: (await notifications.getBlockedChannels()).filter((id) => id !== 'quiet'),
      isBackgroundAllowed: await background.isAllowed(),
      lastCheckTime: await readLastBackgroundCheck(storage),
    }),
  }).data;
}

/** The conditions for a warning to reach the user. Empty until the system has answered. */
export function useSelfCheckSteps(): SelfCheckStep[] {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  const { openSystemSettings } = useServices();
  const now = useNow();
  const system = useSystemState();
  const permissionProblem = usePermissionProblem();
  const [notifyVma, setNotifyVma] = useSetting('notifyVma');
  const { localCodes, followedPlaces } = getWatchedArea(useUserArea());
  if (!system) return [];

  const { blockedChannels, isBackgroundAllowed, lastCheckTime } = system;
  const settingsAction = { label: t('common.openSystemSettings'), onPress: openSystemSettings };
  const channels = blockedChannels.map((id) => t(`alerts.channels.${id}`)).join(', ');
  const areaNames = [...localCodes.map(getMunicipalityName), ...followedPlaces.map(getPlaceName)];
  const isCheckRecent =
    lastCheckTime !== null && now - Date.parse(lastCheckTime) < MAX_HEALTHY_CHECK_AGE_MS;
  // The system does not report a block set by the user, so only a check that ran is proof.
  const allowedKey = isCheckRecent ? 'backgroundAllowed' : 'backgroundUnconfirmed';
  const checkTime = lastCheckTime
    ? formatTime(lastCheckTime, now, language)
    : t('alerts.selfCheck.noCheck');

  return [
    {
      title: t('alerts.selfCheck.permission'),
      isPassed: !permissionProblem && !channels,
      text: channels
        ? t('alerts.selfCheck.channelsBlocked', { channels })
        : t('alerts.selfCheck.permissionGranted'),
      action: settingsAction,
      ...permissionProblem,
    },
    {
      title: t('alerts.selfCheck.vma'),
      isPassed: notifyVma,
      text: t(notifyVma ? 'alerts.selfCheck.vmaOn' : 'alerts.selfCheck.vmaOff'),
      action: { label: t('alerts.selfCheck.turnOn'), onPress: () => setNotifyVma(true) },
    },
    {
      title: t('alerts.selfCheck.areas'),
      isPassed: localCodes.length > 0,
      text: [
        [...new Set(areaNames)].join(', '),
        localCodes.length === 0 && t('alerts.selfCheck.noAreas'),
      ]
        .filter(Boolean)
        .join('\n'),
      action: {
        label: t('status.noAreaAction'),
        onPress: () => navigation.navigate('HomeMunicipality'),
      },
    },
    {
      title: t('alerts.selfCheck.background'),
      isPassed: isBackgroundAllowed && isCheckRecent,
      text: t(`alerts.selfCheck.${isBackgroundAllowed ? allowedKey : 'backgroundBlocked'}`),
      action: settingsAction,
    },
    {
      title: t('alerts.selfCheck.lastCheck'),
      isPassed: isCheckRecent,
      text: isCheckRecent ? checkTime : `${checkTime}\n${t('alerts.selfCheck.lastCheckRemedy')}`,
    },
  ];
}
