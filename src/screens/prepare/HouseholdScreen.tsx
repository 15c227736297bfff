import { useNavigation } from '@react-navigation/native';

import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/layout/Section';
import {
  CareFields,
  CountStepper,
  HomeFields,
  PeopleFields,
  useAnswer,
} from '@/components/prepare/HouseholdFields';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { describeAmount } from '@/i18n/prepare/prepareText';
import { selectHousehold } from '@/redux/prepareSelectors';

/** Every change is saved at once. */
export function HouseholdScreen() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const [, setIsConfirmed] = useAnswer('isConfirmed');
  const water = describeAmount('water', useUserData(selectHousehold), translator);

  function confirmHousehold() {
    setIsConfirmed(true);
    navigation.goBack();
  }

  return (
    <StackScreen footer={<Button label={t('common.done')} onPress={confirmHousehold} />}>
      <ScreenTitle>{t('prepare.household.title')}</ScreenTitle>
      <Typography isMuted>{t('prepare.household.intro')}</Typography>
      <PeopleFields />
      <RowCard>
        <CountStepper name="days" hint={t('prepare.household.daysHint')} />
      </RowCard>
      <Notice
        icon="water"
        title={`${t('prepare.needs.water')}: ${water.total}`}
        text={water.calculation}
      />
      <Section title={t('prepare.questions.titles.home')}>
        <HomeFields />
      </Section>
      <Section title={t('prepare.questions.titles.care')}>
        <CareFields />
      </Section>
    </StackScreen>
  );
}
