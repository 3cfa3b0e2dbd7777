import type {Instant, PushMessage, SupportDesk} from '@dosewren/domain';
import type {FastifyBaseLogger} from 'fastify';
import type {Store} from './store/store';

export type Clock = {now(): Instant};

export type Logger = FastifyBaseLogger;

/** Plain text only, so whatever a user typed stays text. */
export type Mail = {to: string; subject: string; text: string};
export type Mailer = {send(mail: Mail): Promise<void>};

export type PushSender = {
  /** Rejects when the message was not accepted. */
  send(pushToken: string, message: PushMessage): Promise<void>;
};

export type ServerSettings = {
  supportDesk: SupportDesk;
  /** The addresses or subnets whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  /** From one address to one copy of the server. */
  requestsPerMinute: number;
};

/** What an entry point hands to the API and the jobs. */
export type Dependencies = {
  store: Store;
  clock: Clock;
  mailer: Mailer;
  pushSender?: PushSender;
  logger: Logger;
  settings: ServerSettings;
};
