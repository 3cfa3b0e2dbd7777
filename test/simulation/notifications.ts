import type {ShownDose} from '@dosewren/domain';
import type {NotificationContent} from '../../src/shared/ports/notifier';

export const readDoses = ({data}: NotificationContent): ShownDose[] =>
  JSON.parse(data.doses ?? '[]');

/** `due`, `repeat`, `snooze`, `openApp`, `refill`, `pauseEnded` or `alert`. */
export const getNotificationKind = ({id}: NotificationContent) =>
  id.split(':')[0];
