import { useObservable } from '@/hooks/useObservable';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { dismissNotification, tapNotification, trayNotifications } from './browserNotifications';
import { DevButton, devStyles } from '../panel/DevButton';

/** Stands in for the system's notification tray. It takes space, so that it covers nothing. */
export function NotificationTray() {
  return (
    <ScrollView testID="notification-tray" style={styles.tray}>
      {useObservable(trayNotifications).map((notification) => (
        <View key={notification.id} style={[devStyles.surface, styles.entry]}>
          <Pressable
            testID="notification"
            role="button"
            onPress={() => tapNotification(notification)}
            style={styles.message}
          >
            <Text numberOfLines={1} style={devStyles.heading}>
              {notification.title}
              {notification.channel === 'quiet' && ' (quiet)'}
            </Text>
            <Text numberOfLines={1} style={devStyles.text}>
              {notification.body}
            </Text>
          </Pressable>
          <DevButton label="Dismiss" onPress={() => dismissNotification(notification)} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { flexGrow: 0, maxHeight: 120 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 8 },
  message: { flex: 1 },
});
