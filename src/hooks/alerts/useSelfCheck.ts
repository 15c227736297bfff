import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { runSelfCheck } from '@/domain/alerts/selfCheck';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';
import { readLastBackgroundCheck } from '@/services/alerts/backgroundCheck';

import { useUserArea } from '../places/useUserArea';
import { useWarningCoverage } from '../status/useSourceStatus';
import { useNow } from '../useClock';
import { usePermission } from '../usePermission';
import { useRuntime } from '../useRuntime';
import { useUserData } from '../useUserData';

/** iOS runs the check only while the phone is idle, which may be once a night. */
const MAX_CHECK_AGE_MS = Platform.OS === 'ios' ? DAY_MS : 3 * HOUR_MS;

/** `report` is null until the system has responded. */
export function useSelfCheck() {
  const { services, notifier } = useRuntime();
  const { permission } = usePermission('notifications');
  const preferences = useUserData((state) => state.settings);
  const { localCodes } = useUserArea();
  const coverage = useWarningCoverage(localCodes);
  const now = useNow();
  const {
    data: systemState,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['selfCheck', permission],
    enabled: permission !== undefined,
    async queryFn() {
      await notifier.configureChannels();
      return {
        soundProblems: await services.notifications.findSoundProblems(),
        isBackgroundAllowed: await services.background.isAllowed(),
        lastCheck: await readLastBackgroundCheck(services.storage),
      };
    },
  });
  if (!systemState || !permission) return { report: null, isError, refetch };

  const result = runSelfCheck({
    ...systemState,
    permission,
    preferences,
    hasOwnArea: localCodes.length > 0,
    maxCheckAgeMs: MAX_CHECK_AGE_MS,
    areSourcesUnavailable: coverage.health === 'unavailable',
    now,
  });
  return { report: { ...result, lastCheckTime: systemState.lastCheck?.time }, isError, refetch };
}
