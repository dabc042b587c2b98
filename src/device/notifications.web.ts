import type { LocalNotification, NotificationTap } from './notifications';

const isOffered = 'Notification' in window;
const listeners = new Set<(tap: NotificationTap) => void>();
const shown = new Set<Notification>();

export async function mayNotify(): Promise<boolean> {
  return isOffered && Notification.permission === 'granted';
}

export async function askToNotify(): Promise<boolean> {
  return isOffered && (await Notification.requestPermission()) === 'granted';
}

export async function showNotification({
  id,
  title,
  body,
  data,
}: LocalNotification): Promise<void> {
  let notification: Notification;
  try {
    notification = new Notification(title, { body, tag: id });
  } catch {
    // Phone browsers notify only from a service worker. The inbox still fills.
    return;
  }
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    listeners.forEach(listener => listener({ id, data }));
  };
}

export function onNotificationTap(
  listener: (tap: NotificationTap) => void,
): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function clearNotifications(): Promise<void> {
  shown.forEach(notification => notification.close());
}
