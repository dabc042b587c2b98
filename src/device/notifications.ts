import { Platform } from 'react-native';
import notifier, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

export type NotificationTap = { id: string; data: Record<string, string> };
export type LocalNotification = NotificationTap & {
  title: string;
  body: string;
  /** What Android's settings call these notifications. */
  channelName: string;
};

const CHANNEL_ID = 'inbox';

const listeners = new Set<(tap: NotificationTap) => void>();
let unheardTap: NotificationTap | undefined;
/** Android may report one tap both as an event and as the reason for starting. */
const tappedIds = new Set<string>();

function announceTap(notification: Notification | undefined): void {
  if (notification?.id && !tappedIds.has(notification.id)) {
    tappedIds.add(notification.id);
    const data = (notification.data ?? {}) as NotificationTap['data'];
    const tap = { id: notification.id, data };
    unheardTap = listeners.size === 0 ? tap : undefined;
    listeners.forEach(listener => listener(tap));
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    announceTap(detail.notification);
  }
}

// Registered at load, since a tap that starts the app comes before any screen.
notifier.onForegroundEvent(handleEvent);
notifier.onBackgroundEvent(handleEvent);

function isAllowed({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Never prompts. */
export async function mayNotify(): Promise<boolean> {
  return isAllowed(await notifier.getNotificationSettings());
}

export async function askToNotify(): Promise<boolean> {
  return isAllowed(await notifier.requestPermission());
}

/** Showing an id again replaces the earlier notification. */
export async function showNotification({
  channelName,
  ...notification
}: LocalNotification): Promise<void> {
  tappedIds.delete(notification.id);
  await notifier.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.DEFAULT,
  });
  await notifier.displayNotification({
    ...notification,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
    },
  });
}

/** The first listener also hears the tap that started the app. */
export function onNotificationTap(
  listener: (tap: NotificationTap) => void,
): () => void {
  listeners.add(listener);
  const heard = unheardTap;
  unheardTap = undefined;
  if (heard) {
    listener(heard);
  } else if (Platform.OS === 'android') {
    notifier
      .getInitialNotification()
      .then(initial => announceTap(initial?.notification))
      .catch(() => {});
  }
  return () => listeners.delete(listener);
}

export function clearNotifications(): Promise<void> {
  return notifier.cancelAllNotifications();
}
