import {randomInt} from 'node:crypto';
import {
  DAY,
  HOUR,
  limits,
  MINUTE,
  Refusal,
  type Language,
  type RouteReply,
} from '@dosewren/domain';
import {translatorFor} from '../localisation/translator';
import type {RequestContext} from './context';
import {countAttempt} from './rateLimits';
import {hashOf, hashShortCode, newSecret} from './secrets';
import {openSession} from './sessions';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const MAILS_BY_NETWORK = {name: 'sign-in mails', most: 500, per: HOUR};
const MAILS_TO_MAILBOX = {name: 'sign-in mails', most: 10, per: HOUR};
const TRIES_BY_NETWORK = {name: 'sign-in tries', most: 1_000, per: HOUR};
const TRIES_AT_MAILBOX = {name: 'sign-in tries', most: 50, per: DAY};

const newCode = (): string =>
  String(randomInt(10 ** limits.signInCodeLength)).padStart(
    limits.signInCodeLength,
    '0',
  );

const codeExpired = (): Refusal =>
  new Refusal(
    'code_expired',
    'This code no longer works. Ask for a new one.',
    'code',
  );

/** Never looks for the account, so it cannot tell whether there is one. */
export const mailSignInCode = async (
  context: RequestContext,
  email: string,
  language: Language = 'en',
): Promise<void> => {
  const {store, mailer, logger, address, now} = context;
  await countAttempt(context, MAILS_BY_NETWORK, address);
  await countAttempt(context, MAILS_TO_MAILBOX, email);

  const code = newCode();
  const salt = newSecret();
  await store.signInCodes.save({
    emailHash: hashOf(email),
    salt,
    codeHash: await hashShortCode(code, salt),
    tries: 0,
    expiresAt: now + CODE_MINUTES * MINUTE,
  });

  const t = translatorFor(language);
  try {
    await mailer.send({
      to: email,
      subject: t('signIn.subject', {code}),
      text: t('signIn.text', {code, minutes: CODE_MINUTES}),
    });
  } catch (err) {
    logger.error({err}, 'A sign-in code could not be mailed');
    throw new Refusal(
      'unavailable',
      'The code could not be mailed. Try again.',
    );
  }
};

export const signInWithCode = async (
  context: RequestContext,
  email: string,
  code: string,
): Promise<RouteReply<'signIn'>> => {
  const {store, address, now} = context;
  await countAttempt(context, TRIES_BY_NETWORK, address);

  // The try is counted before it is judged, so simultaneous guesses count too.
  const mailed = await store.signInCodes.countTry(hashOf(email));
  if (!mailed || mailed.expiresAt <= now || mailed.tries > TRIES_PER_CODE) {
    throw codeExpired();
  }
  await countAttempt(context, TRIES_AT_MAILBOX, email);
  if ((await hashShortCode(code, mailed.salt)) !== mailed.codeHash) {
    throw new Refusal('wrong_code', 'That is not the code we mailed.', 'code');
  }
  if (!(await store.signInCodes.remove(mailed.emailHash))) {
    throw codeExpired();
  }
  return openSession(context, email);
};
