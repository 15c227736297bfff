import { StyleSheet } from 'react-native';

import type { CardPart } from '@/content/cards/types';
import { useTranslator } from '@/hooks/useTranslator';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';

import { Button } from '../ui/Button';
import { WrappingRow } from '../ui/Chip';

interface PartLinksProps {
  parts: readonly CardPart[];
  onSelect(partId: string): void;
}

/** Shortcuts to the other situations that a card covers. */
export function PartLinks({ parts, onSelect }: PartLinksProps) {
  const { t, language } = useTranslator();
  return (
    <WrappingRow>
      {parts.map(({ id, shortTitle }) => (
        <Button
          key={id}
          appearance="outlined"
          icon="arrow-down"
          label={shortTitle[language]}
          spokenLabel={t('prepare.actionCards.goTo', { label: shortTitle[language] })}
          onPress={() => onSelect(id)}
          style={styles.link}
        />
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACE.sm,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
