import type { CalendarDate } from '@/domain/prepare/calendarDate';
import { getReminderTimes } from '@/domain/prepare/reminders';
import { usePermissionProblem } from '@/hooks/alerts/useNotificationPermission';
import { useToday } from '@/hooks/prepare/useChecklist';
import { useNow } from '@/hooks/useClock';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';
import { formatDate } from '@/i18n/timeFormat';

import { SwitchRow } from '../form/SwitchRow';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';

/** Stands wherever a reminder is promised. It renders nothing while notifications are allowed. */
export function NoRemindersNotice() {
  const { t } = useTranslator();
  const problem = usePermissionProblem();
  return problem && <Notice text={t('prepare.dates.noPermission')} action={problem.action} />;
}

/** What saving `date` leads to. */
export function DateConsequence({ date }: { date: CalendarDate }) {
  const { t, language } = useTranslator();
  const today = useToday();
  const permissionProblem = usePermissionProblem();
  const [reminder] = getReminderTimes(date, useNow());
  if (date < today || !reminder) {
    return <Notice tone="moderate" text={t('supplies.expiry.formNotice')} />;
  }
  if (permissionProblem) return <NoRemindersNotice />;
  return (
    <Typography variant="caption" isMuted>
      {t('prepare.dates.reminder', { date: formatDate(reminder.time, language) })}
    </Typography>
  );
}

export function ReviewSwitch() {
  const { t } = useTranslator();
  const [notifyReview, setNotifyReview] = useSetting('notifyReview');
  return (
    <SwitchRow
      title={t('supplies.review.setting')}
      subtitle={t('supplies.review.settingText')}
      value={notifyReview}
      onChange={setNotifyReview}
    />
  );
}
