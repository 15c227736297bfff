import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { ChecklistItem } from '@/domain/prepare/checklist';
import { useTranslator } from '@/hooks/useTranslator';
import type { Tone } from '@/theme/colors';

import { NEED_ICONS } from './prepareIcons';
import { ListRow } from '../ui/ListRow';

interface ItemLinkRowProps {
  item: ChecklistItem;
  /** Defaults to the name of the item's guide. */
  subtitle?: string;
  tone?: Tone;
  testID?: string;
}

/** Opens the item's guide or bundle, scrolled to the item. */
export const ItemLinkRow = memo(function ItemLinkRow({
  item,
  subtitle,
  ...rowProps
}: ItemLinkRowProps) {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  return (
    <ListRow
      {...rowProps}
      icon={NEED_ICONS[item.need]}
      title={item.title[language]}
      subtitle={subtitle ?? t(`prepare.guides.names.${item.guideId}`)}
      onPress={() =>
        item.bundle
          ? navigation.navigate('Bundle', { bundleId: item.bundle.id, itemId: item.id })
          : navigation.navigate('Guide', { guideId: item.guideId, itemId: item.id })
      }
    />
  );
});
