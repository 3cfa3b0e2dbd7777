import type {Instant} from '@dosewren/domain';
import type {Dependencies} from '../dependencies';
import type {Caller} from '../store/sessionStore';

/** The clock is read once, so one piece of work has one `now`. */
export type Context = Dependencies & {now: Instant};

export type RequestContext = Context & {
  /** The client's IPv4 address or IPv6 subnet. */
  address: string;
};

export type CallerContext = RequestContext & {caller: Caller};
