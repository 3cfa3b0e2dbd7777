import type {
  Notifier,
  NotificationEvent,
} from '../../src/shared/ports/notifier';

type Handler = Parameters<Notifier['onEvent']>[0];

export type NotifierEvents = Pick<Notifier, 'onEvent'> & {
  /**
   * Resolves once the app has handled the event. With no app running, a press
   * waits for the next one to start and a delivery goes unheard.
   */
  emit(event: NotificationEvent): Promise<void>;
  /** Resolves once no event is being handled. */
  settled(): Promise<void>;
};

export const createNotifierEvents = (): NotifierEvents => {
  let handler: Handler | null = null;
  const waiting: NotificationEvent[] = [];
  const running = new Set<Promise<void>>();

  const emit = async (event: NotificationEvent): Promise<void> => {
    if (handler) {
      const work = handler(event);
      running.add(work);
      await work.finally(() => running.delete(work));
    } else if (event.type !== 'delivered') {
      waiting.push(event);
    }
  };

  return {
    emit,
    onEvent: next => {
      handler = next;
      waiting.splice(0).forEach(emit);
      return () => {
        handler = handler === next ? null : handler;
      };
    },
    settled: async () => {
      while (running.size > 0) {
        await Promise.allSettled(running);
      }
    },
  };
};
