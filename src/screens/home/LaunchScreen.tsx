import { StyleSheet, View } from 'react-native';

import { TitleRow } from '@/components/layout/TitleRow';
import { StatusBanner } from '@/components/status/StatusBanner';
import { Typography } from '@/components/ui/Typography';
import { PAGE_CONTENT_STYLE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

/** The top of Home, drawn before the navigation libraries are evaluated. Home then replaces it. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <TitleRow>
        <Typography variant="display" color={useColors().primary}>
          Varsko
        </Typography>
      </TitleRow>
      <StatusBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...PAGE_CONTENT_STYLE, pointerEvents: 'none' },
});
