import type {Dependencies} from '../dependencies';
import {waitWithTimeout} from '../waitWithTimeout';
import type {Envelope} from './deliveries';

export const SEND_TIMEOUTS = {push: 10_000, mail: 20_000};

/** Returns false, after logging the cause, if `send` fails or times out. */
const trySend = async (
  {logger}: Dependencies,
  {channel, alertId}: {channel: keyof typeof SEND_TIMEOUTS; alertId: string},
  send: () => Promise<void>,
): Promise<boolean> => {
  try {
    if (await waitWithTimeout(send(), SEND_TIMEOUTS[channel])) {
      return true;
    }
    logger.warn({channel, alertId}, 'Sending an alert timed out');
  } catch (err) {
    logger.warn({err, channel, alertId}, 'Sending an alert failed');
  }
  return false;
};

/** Returns true if the message was accepted for at least one push token. */
export const trySendPush = async (
  dependencies: Required<Dependencies>,
  {contact, push}: Envelope,
): Promise<boolean> => {
  const {pushSender} = dependencies;
  const results = await Promise.all(
    contact.pushTokens.map(pushToken =>
      trySend(dependencies, {channel: 'push', alertId: push.alertId}, () =>
        pushSender.send(pushToken, push),
      ),
    ),
  );
  return results.includes(true);
};

export const trySendMail = (
  dependencies: Dependencies,
  {contact, push, mail}: Envelope,
): Promise<boolean> =>
  trySend(dependencies, {channel: 'mail', alertId: push.alertId}, () =>
    dependencies.mailer.send({...mail, to: contact.email}),
  );
