// The household's questions. Every answer is saved at once.
import { BUNDLED_ITEMS, FIRE_EQUIPMENT_IDS } from '@/content/checklists';
import { includeParts } from '@/domain/prepare/checklist';
import {
  CARE_FLAGS,
  HOME_FLAGS,
  HOME_KINDS,
  type Household,
  HOUSEHOLD_RANGES,
  type HouseholdCount,
  type HouseholdFlag,
  MEMBER_KINDS,
} from '@/domain/prepare/household';
import { useTranslator } from '@/hooks/useTranslator';
import { useUserData, useUserDataDispatch } from '@/hooks/useUserData';
import { selectHousehold } from '@/redux/prepareSelectors';
import { updateHousehold } from '@/redux/slices/prepareSlice';

import { ChecklistItemRow } from './ChecklistItemRow';
import { PillGroup } from '../form/PillGroup';
import { Stepper } from '../form/Stepper';
import { SwitchRow } from '../form/SwitchRow';
import { RowCard } from '../ui/Card';

export function useAnswer<Name extends keyof Household>(name: Name) {
  const dispatch = useUserDataDispatch();
  const value = useUserData((state) => selectHousehold(state)[name]);
  const setValue = (newValue: Household[Name]) =>
    void dispatch(updateHousehold({ [name]: newValue }));
  return [value, setValue] as const;
}

export function CountStepper({ name, hint }: { name: HouseholdCount; hint?: string }) {
  const { t } = useTranslator();
  const [count, setCount] = useAnswer(name);
  return (
    <Stepper
      {...HOUSEHOLD_RANGES[name]}
      label={t(`prepare.household.counts.${name}`)}
      hint={hint}
      value={count}
      onChange={setCount}
    />
  );
}

function FlagSwitch({ flag }: { flag: HouseholdFlag }) {
  const { t } = useTranslator();
  const [value, setValue] = useAnswer(flag);
  return (
    <SwitchRow
      title={t(`prepare.household.flags.${flag}`)}
      subtitle={t(`prepare.household.flagHints.${flag}`)}
      value={value}
      onChange={setValue}
    />
  );
}

function FlagSwitches({ flags }: { flags: readonly HouseholdFlag[] }) {
  return (
    <RowCard>
      {flags.map((flag) => (
        <FlagSwitch key={flag} flag={flag} />
      ))}
    </RowCard>
  );
}

export function PeopleFields() {
  return (
    <RowCard>
      {MEMBER_KINDS.map((kind) => (
        <CountStepper key={kind} name={kind} />
      ))}
    </RowCard>
  );
}

export function HomeFields() {
  const { t } = useTranslator();
  const [homeKind, setHomeKind] = useAnswer('homeKind');
  return (
    <>
      <PillGroup
        role="radio"
        label={t('prepare.household.homeKind')}
        options={HOME_KINDS}
        value={homeKind ?? []}
        getOptionLabel={(kind) => t(`prepare.household.homeKinds.${kind}`)}
        onChange={setHomeKind}
      />
      <FlagSwitches flags={HOME_FLAGS} />
    </>
  );
}

export function CareFields() {
  return <FlagSwitches flags={CARE_FLAGS} />;
}

export function FireFields() {
  const items = includeParts(BUNDLED_ITEMS);
  return FIRE_EQUIPMENT_IDS.flatMap((itemId) => items.find(({ id }) => id === itemId) ?? []).map(
    (item) => <ChecklistItemRow key={item.id} item={item} />,
  );
}
