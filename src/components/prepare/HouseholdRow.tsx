import { useNavigation } from '@react-navigation/native';

import { useTranslator } from '@/hooks/useTranslator';
import { useUserData } from '@/hooks/useUserData';
import { describeAmountBasis } from '@/i18n/prepare/prepareText';
import { selectHousehold } from '@/redux/prepareSelectors';

import { ListRow } from '../ui/ListRow';

export function HouseholdRow() {
  const navigation = useNavigation();
  const translator = useTranslator();
  const household = useUserData(selectHousehold);
  return (
    <ListRow
      icon="people"
      title={translator.t('prepare.household.title')}
      subtitle={describeAmountBasis(household, translator)}
      onPress={() => navigation.navigate('Household')}
    />
  );
}
