import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {NotificationEvent, Notifier} from '../../ports/notifier';
import {pressIds} from './toNotification';

type Kind = NotificationEvent['type'];

const eventKinds: Partial<Record<EventType, Kind>> = {
  [EventType.DELIVERED]: 'delivered',
  [EventType.PRESS]: 'opened',
  [EventType.DISMISSED]: 'dismissed',
};

const actionKinds: Record<string, Kind> = {
  [pressIds.taken]: 'taken',
  [pressIds.snooze]: 'snoozed',
};

/** The app puts only strings in `data`. Android's own group summary has none. */
export const identify = ({
  id = '',
  data = {},
}: Notification): Omit<NotificationEvent, 'type'> => ({
  id,
  data: data as Record<string, string>,
});

export const onNotifeeEvent: Notifier['onEvent'] = handler => {
  const forward = async ({type, detail}: Event): Promise<void> => {
    const kind =
      type === EventType.ACTION_PRESS
        ? actionKinds[detail.pressAction?.id ?? '']
        : eventKinds[type];
    if (kind && detail.notification) {
      // A headless task that rejects is never reported as finished.
      await handler({type: kind, ...identify(detail.notification)}).catch(
        console.warn,
      );
    }
  };

  const forwardOpeningTap = async (): Promise<void> => {
    const initial = await notifee.getInitialNotification();
    // It can also be an action that was handled already, which must not repeat.
    if (initial?.pressAction?.id === pressIds.body) {
      await forward({type: EventType.PRESS, detail: initial});
    }
  };

  notifee.onBackgroundEvent(forward);
  const stopForeground = notifee.onForegroundEvent(forward);
  // iOS keeps the tap that started the app, and sends it as an ordinary event.
  if (Platform.OS === 'android') {
    forwardOpeningTap().catch(console.warn);
  }

  return () => {
    stopForeground();
    notifee.onBackgroundEvent(async () => undefined);
  };
};
