import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface AccordionCardProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** A card that folds open. Its `children` are mounted only while it is expanded. */
export function AccordionCard({ icon, title, children }: AccordionCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <IconCircle name={icon} />
        <Typography variant="label" style={styles.title}>
          {title}
        </Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  title: { flex: 1, minWidth: 0 },
  content: { gap: SPACE.md, paddingBottom: SPACE.xs },
});
