import type {Services} from '../../shared/ports/services';
import type {Localisation} from '../localisation/createLocalisation';
import type {ReminderHost} from '../runtime/reminderHost';
import type {MemoryStore} from './memoryStore';
import type {NotifierWriter} from './notifierWriter';

export type ReminderOptions = {
  services: Pick<
    Services,
    'clock' | 'storage' | 'notifier' | 'lifecycle' | 'push'
  >;
  localisation: Localisation;
  host: ReminderHost;
};

/** What the reconciler, the handlers and the health check share. */
export type ReminderParts = ReminderOptions & {
  memories: MemoryStore;
  writer: NotifierWriter;
};
