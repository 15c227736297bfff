import { useEffect, useMemo } from 'react';

import { selectDatedItems } from '@/redux/prepareSelectors';
import { createReminderScheduler } from '@/services/prepare/reminderScheduler';

import { useForegroundEffect } from '../useForegroundEffect';
import { usePermission } from '../usePermission';
import { useRuntime } from '../useRuntime';
import { useTranslator } from '../useTranslator';
import { useUserData } from '../useUserData';

/** Keeps the scheduled reminders in step with the checklists. Mount it once, after onboarding. */
export function useChecklistReminders(): void {
  const runtime = useRuntime();
  const { syncReminders } = useMemo(() => createReminderScheduler(runtime), [runtime]);
  const datedItems = useUserData(selectDatedItems);
  const { language } = useTranslator();
  const { permission } = usePermission('notifications');

  useEffect(() => void syncReminders(), [syncReminders, datedItems, language, permission]);
  // Retries a failure, follows a new time zone and refills the capped schedule.
  useForegroundEffect(syncReminders);
}
