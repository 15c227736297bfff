import { useNavigation } from '@react-navigation/native';

import type { ChecklistItem } from '@/domain/prepare/checklist';
import { useTranslator } from '@/hooks/useTranslator';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function OpenBundleButton({
  item,
  isCompact,
}: {
  item: ChecklistItem;
  isCompact?: boolean;
}) {
  const navigation = useNavigation();
  const { t, language } = useTranslator();
  const spokenLabel = t('supplies.bundle.openOf', { title: item.title[language] });
  const openBundle = () => navigation.navigate('Bundle', { bundleId: item.id });
  if (isCompact) return <IconButton icon="list" label={spokenLabel} onPress={openBundle} />;
  return (
    <Button
      appearance="text"
      icon="list"
      label={t('supplies.bundle.open')}
      spokenLabel={spokenLabel}
      onPress={openBundle}
    />
  );
}

interface ItemStockButtonProps {
  item: ChecklistItem;
  onEdit(item: ChecklistItem): void;
}

/** Opens a bundle's list, or the form that takes the amount of any other item. */
export function ItemStockButton({ item, onEdit }: ItemStockButtonProps) {
  const { t, language } = useTranslator();
  if (item.parts) return <OpenBundleButton item={item} />;
  return (
    <Button
      appearance="text"
      icon="add-circle-outline"
      label={t('supplies.stock.enter')}
      spokenLabel={t('supplies.stock.enterFor', { title: item.title[language] })}
      onPress={() => onEdit(item)}
    />
  );
}
