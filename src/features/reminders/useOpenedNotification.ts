import {useEffect, useSyncExternalStore} from 'react';
import {useRuntime} from '../runtime/RuntimeProvider';
import type {NotificationTarget} from './notificationData';

/** Calls back once for each opened notification, also one that launched the app. */
export const useOpenedNotification = (
  onOpen: (target: NotificationTarget) => void,
): void => {
  const {opened} = useRuntime().reminders;
  const target = useSyncExternalStore(opened.subscribe, opened.get);

  useEffect(() => {
    if (target && target === opened.get()) {
      opened.set(null);
      onOpen(target);
    }
  }, [target, opened, onOpen]);
};
