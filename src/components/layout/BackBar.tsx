import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { Button } from '../ui/Button';

/** The bar at the top of every screen above the tabs. `children` are actions at the right. */
export function BackBar({ children }: { children?: ReactNode }) {
  const navigation = useNavigation();
  const { t } = useTranslator();
  return (
    <View style={styles.bar}>
      <Button
        appearance="text"
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
  },
});
