import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PUSH_CHANNEL } from '~/domain/push';
import type { PushMessage, PushService, ReminderService } from '../types';
import { permissible } from './permissible';

const REMINDER = 'check-in';

// Android 13 shows no permission prompt, and gives no token, until a channel exists.
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: 'Wind alerts',
    importance,
  });
  await Notifications.setNotificationChannelAsync(REMINDER, {
    name: 'Check-in reminders',
    importance,
  });
}

function toMessage({ request }: Notifications.Notification, opened: boolean): PushMessage {
  const spotId = request.content.data?.spotId;
  return { spotId: typeof spotId === 'string' ? spotId : null, opened };
}

export function createPush(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...permissible(Notifications.getPermissionsAsync, async () => {
      await createChannels();
      return Notifications.requestPermissionsAsync();
    }),
    async getToken() {
      if (!(await Notifications.getPermissionsAsync()).granted) return null;
      await createChannels();
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return `${type}:${data}`;
    },
    onMessage(listener) {
      const open = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener(toMessage(notification, true));
      };
      const subscriptions = [
        Notifications.addNotificationReceivedListener(arrived =>
          listener(toMessage(arrived, false)),
        ),
        Notifications.addNotificationResponseReceivedListener(open),
      ];
      // The tap that started the app came before any listener.
      const launch = Notifications.getLastNotificationResponse();
      if (launch) open(launch);
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}

export const reminder: ReminderService = {
  async set(next) {
    await Notifications.cancelScheduledNotificationAsync(REMINDER);
    if (!next) return;
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER,
      content: { title: next.title, body: next.body, data: { spotId: next.spotId }, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: next.at,
        channelId: REMINDER,
      },
    });
  },
};
