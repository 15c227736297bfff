import { useNavigation } from '@react-navigation/native';

import type { PlanField } from '@/domain/prepare/plan';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { listPlanFacts } from '@/i18n/prepare/planText';

import { ContactCallRow } from './ContactsSection';
import { OkMessageButton } from './OkMessageButton';
import { Section } from '../layout/Section';
import { RowCard } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { MessageCard } from '../ui/MessageCard';

const FIELD_ICONS: Partial<Record<PlanField, IconName>> = {
  radioFrequency: 'radio',
  safetyPoint: 'location',
  meetingPlace: 'people',
  backupMeetingPlace: 'people-outline',
  fireStation: 'flame',
};
const SHOWN_FIELDS = Object.keys(FIELD_ICONS) as PlanField[];

/** The household's own frequency, places and contacts, for a screen that is read in an emergency. */
export function OwnPlanSection() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const plan = useUserData((state) => state.prepare.plan);
  const contacts = useUserData((state) => state.prepare.contacts);
  const facts = listPlanFacts(plan, SHOWN_FIELDS, translator);
  const action = {
    label: t('prepare.ownPlan.edit'),
    spokenLabel: t('prepare.item.editOf', { title: t('prepare.plan.title') }),
    onPress: () => navigation.navigate('Plan'),
  };

  return (
    <Section title={t('prepare.ownPlan.title')} action={action}>
      {facts.length > 0 && (
        <RowCard>
          {facts.map(({ field, label, value }) => (
            <ListRow key={field} icon={FIELD_ICONS[field]} title={value} subtitle={label} />
          ))}
        </RowCard>
      )}
      {contacts.length > 0 && (
        <>
          <OkMessageButton appearance="filled" />
          <RowCard>
            {contacts.map((contact) => (
              <ContactCallRow key={contact.id} contact={contact} />
            ))}
          </RowCard>
        </>
      )}
      {facts.length + contacts.length === 0 && (
        <MessageCard icon="document-text-outline" text={t('prepare.ownPlan.empty')} />
      )}
    </Section>
  );
}
