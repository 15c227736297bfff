import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme/metrics';

import { TitleRow } from './TitleRow';
import { Button } from '../ui/Button';
import { Typography } from '../ui/Typography';

interface SectionProps {
  title: string;
  action?: ComponentProps<typeof Button>;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View>
      <TitleRow>
        <Typography variant="heading" role="heading" style={styles.title}>
          {title}
        </Typography>
        {action && <Button appearance="text" {...action} />}
      </TitleRow>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  content: { gap: SPACE.md },
});
