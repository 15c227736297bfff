import { StackActions, useNavigation } from '@react-navigation/native';

import { useTranslator } from '@/hooks/useTranslator';

import { PageHeader } from './PageHeader';
import { StackScreen } from '../layout/ScrollScreen';
import { Button } from '../ui/Button';

/** Shown for a link to a guide, card or section that this release does not have. */
export function MissingGuide() {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <StackScreen>
      <PageHeader
        icon="help"
        title={t('prepare.notFound.title')}
        summary={t('prepare.notFound.message')}
      />
      <Button
        label={t('prepare.notFound.action')}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Prepare' }))}
      />
    </StackScreen>
  );
}
