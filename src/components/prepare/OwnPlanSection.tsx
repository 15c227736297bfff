import { useNavigation } from '@react-navigation/native';

import type { PlanField } from '@/domain/prepare/plan';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { listPlanFacts } from '@/i18n/prepare/planText';

import { ContactCallRow } from './ContactsSection';
import { OkMessageButton } from './OkMessageButton';
import { Section } from '../layout/Section';
import { RowCard } from '../ui/Card';
import { FactList } from '../ui/FactList';
import { MessageCard } from '../ui/MessageCard';

const SHOWN_FIELDS: readonly PlanField[] = [
  'radioFrequency',
  'safetyPoint',
  'meetingPlace',
  'backupMeetingPlace',
  'fireStation',
];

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
      {facts.length > 0 && <FactList facts={facts} />}
      {contacts.length > 0 && (
        <>
          <OkMessageButton />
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
