import { useNavigation } from '@react-navigation/native';

import { Stepper } from '@/components/form/Stepper';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ScreenTitle } from '@/components/layout/ScreenTitle';
import { StackScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { HOUSEHOLD_RANGES, type HouseholdCount, MEMBER_KINDS } from '@/domain/prepare/household';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData, useUserDataDispatch } from '@/hooks/useUserData';
import { describeAmount } from '@/i18n/prepare/prepareText';
import { selectHousehold } from '@/redux/prepareSelectors';
import { updateHousehold } from '@/redux/slices/prepareSlice';

function CountStepper({ name, hint }: { name: HouseholdCount; hint?: string }) {
  const { t } = useTranslator();
  const dispatch = useUserDataDispatch();
  const count = useUserData((state) => selectHousehold(state)[name]);
  return (
    <Stepper
      {...HOUSEHOLD_RANGES[name]}
      label={t(`prepare.household.counts.${name}`)}
      hint={hint}
      value={count}
      onChange={(value) => dispatch(updateHousehold({ [name]: value }))}
    />
  );
}

/** Every change is saved at once. */
export function HouseholdScreen() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const { t } = translator;
  const dispatch = useUserDataDispatch();
  const household = useUserData(selectHousehold);
  const water = describeAmount('water', household, translator);

  return (
    <StackScreen footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
      <ScreenTitle>{t('prepare.household.title')}</ScreenTitle>
      <Typography isMuted>{t('prepare.household.intro')}</Typography>
      <RowCard>
        {MEMBER_KINDS.map((kind) => (
          <CountStepper key={kind} name={kind} />
        ))}
        <SwitchRow
          title={t('prepare.household.medicine')}
          subtitle={t('prepare.household.medicineHint')}
          value={household.hasRegularMedicine}
          onChange={(hasRegularMedicine) => dispatch(updateHousehold({ hasRegularMedicine }))}
        />
        <CountStepper name="days" hint={t('prepare.household.daysHint')} />
      </RowCard>
      <Notice
        icon="water"
        title={`${t('prepare.needs.water')}: ${water.total}`}
        text={water.calculation}
      />
    </StackScreen>
  );
}
