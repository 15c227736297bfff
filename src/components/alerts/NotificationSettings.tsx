import { useNavigation } from '@react-navigation/native';

import { WEATHER_THRESHOLDS } from '@/domain/alerts/preferences';
import { type Hazard, HAZARDS } from '@/domain/events/event';
import { usePermissionProblem } from '@/hooks/alerts/useNotificationPermission';
import { useObservable } from '@/hooks/useObservable';
import { useRuntime } from '@/hooks/useRuntime';
import { useTranslator } from '@/hooks/useTranslator';
import { useSetting } from '@/hooks/useUserData';

import { SelectField } from '../form/SelectField';
import { SwitchRow } from '../form/SwitchRow';
import { Section } from '../layout/Section';
import { ReviewSwitch } from '../prepare/ReminderNotices';
import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

export function NotificationSettings() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const permissionProblem = usePermissionProblem();
  const pushState = useObservable(useRuntime().pushCoordinator.state);
  const [notifyVma, setNotifyVma] = useSetting('notifyVma');
  const [notifyNews, setNotifyNews] = useSetting('notifyNews');
  const [threshold, setThreshold] = useSetting('notifyWeatherMinLevel');
  const [hazards, setHazards] = useSetting('notifyHazards');

  function setHazardEnabled(changedHazard: Hazard, isEnabled: boolean) {
    setHazards(
      HAZARDS.filter((hazard) => (hazard === changedHazard ? isEnabled : hazards.includes(hazard))),
    );
  }

  return (
    <Section title={t('alerts.settings.title')}>
      {permissionProblem && <Notice tone="severe" {...permissionProblem} />}
      <RowCard>
        <ListRow
          icon="shield-checkmark"
          title={t('alerts.selfCheck.title')}
          subtitle={t('alerts.selfCheck.subtitle')}
          onPress={() => navigation.navigate('SelfCheck')}
        />
        <SwitchRow
          title={t('alerts.settings.vma')}
          subtitle={t('alerts.settings.vmaText')}
          value={notifyVma}
          onChange={setNotifyVma}
        />
        <SwitchRow
          title={t('alerts.settings.news')}
          subtitle={t('alerts.settings.newsText')}
          value={notifyNews}
          onChange={setNotifyNews}
        />
        <ReviewSwitch />
        {pushState !== 'unavailable' && (
          <ListRow
            title={t('alerts.settings.push')}
            subtitle={t(`alerts.settings.pushStates.${pushState}`)}
          />
        )}
      </RowCard>
      <RowCard>
        <SelectField
          label={t('alerts.settings.weatherLevel')}
          options={WEATHER_THRESHOLDS}
          value={threshold}
          getOptionLabel={(option) => t(`alerts.settings.thresholds.${option}`)}
          onChange={setThreshold}
        />
        {threshold !== 'off' &&
          HAZARDS.map((hazard) => (
            <SwitchRow
              key={hazard}
              title={t(`alerts.settings.hazards.${hazard}`)}
              value={hazards.includes(hazard)}
              onChange={(isEnabled) => setHazardEnabled(hazard, isEnabled)}
            />
          ))}
      </RowCard>
    </Section>
  );
}
