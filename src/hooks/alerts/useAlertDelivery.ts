import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUserArea } from '../places/useUserArea';
import { usePermission } from '../usePermission';
import { useRuntime } from '../useRuntime';
import { useUserData } from '../useUserData';

/** Enables background checks and follows notification taps. Mount it once, after onboarding. */
export function useAlertDelivery(): void {
  const { services, announceKnownEvents } = useRuntime();
  const linkTo = useLinkTo();
  const area = useUserArea();
  const settings = useUserData((state) => state.settings);
  const { permission } = usePermission('notifications');

  useEffect(() => services.notifications.subscribeToTaps(linkTo), [services, linkTo]);

  useEffect(() => {
    // A refusal shows in the self-check, as a missing background check.
    services.background.setEnabled(true).catch(() => undefined);
  }, [services]);

  useEffect(() => {
    if (permission === 'granted') void announceKnownEvents();
  }, [announceKnownEvents, permission, area, settings]);
}
