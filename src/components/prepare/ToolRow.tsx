import { useNavigation } from '@react-navigation/native';

import type { ToolId } from '@/content/searchWords';
import { useTranslator } from '@/hooks/useTranslator';

import { ListRow } from '../ui/ListRow';

const TOOLS = {
  plan: { icon: 'document-text', route: 'Plan', textKey: 'prepare.plan' },
  days: { icon: 'hourglass', route: 'SupplyDays', textKey: 'supplies.days' },
  review: { icon: 'calendar', route: 'Review', textKey: 'supplies.review' },
  copy: { icon: 'swap-horizontal', route: 'Transfer', textKey: 'transfer' },
} as const;

/** Opens one of the screens that work on the household's own data. */
export function ToolRow({ toolId, testID }: { toolId: ToolId | 'plan'; testID?: string }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { icon, route, textKey } = TOOLS[toolId];
  return (
    <ListRow
      testID={testID}
      icon={icon}
      title={t(`${textKey}.title`)}
      subtitle={t(`${textKey}.summary`)}
      onPress={() => navigation.navigate(route)}
    />
  );
}
