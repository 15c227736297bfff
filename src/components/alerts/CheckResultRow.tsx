import { StyleSheet, View } from 'react-native';

import { joinSentences } from '@/domain/text/normalization';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACE } from '@/theme/metrics';

import { type Action, Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

interface CheckResultRowProps {
  title: string;
  text: string;
  isPassed: boolean;
  action?: Action;
}

export function CheckResultRow({ title, text, isPassed, action }: CheckResultRowProps) {
  const { t } = useTranslator();
  const result = t(isPassed ? 'alerts.selfCheck.passed' : 'alerts.selfCheck.failed');
  return (
    <>
      <View accessible role="group" aria-label={joinSentences([title, result, text])}>
        <ListRow
          icon={isPassed ? 'checkmark' : 'alert'}
          tone={isPassed ? 'success' : 'severe'}
          title={title}
          subtitle={text}
        />
      </View>
      {!isPassed && action && <Button {...action} appearance="outlined" style={styles.action} />}
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginBottom: SPACE.md },
});
