import {instantOf, localDateOf} from '@dosewren/domain';
import {HOME_ZONE} from './homeZone';
import type {Phone} from './phone';
import type {Server} from './server';

/** The one clock of the server and every phone. It ticks between the jumps. */
export const createClock = (server: Server, phones: Phone[]) => {
  const {now} = server.clock;
  const today = () => localDateOf(now(), HOME_ZONE);
  const onEveryPhone = (work: (phone: Phone) => Promise<void>) =>
    Promise.all(phones.filter(({page}) => !page.isClosed()).map(work));

  const jumpTo = async (target: () => number) => {
    await onEveryPhone(phone => phone.settle());
    const {offsetMs} = await server.advanceTo(target());
    await onEveryPhone(phone => phone.catchUp(offsetMs));
    await onEveryPhone(phone => phone.settle());
  };

  return {
    now,
    today,
    advance: (durationMs: number) => jumpTo(() => now() + durationMs),
    /** To a time in the home zone, today unless a date is given. */
    advanceTo: async (time: string, date = today()) => {
      const instant = instantOf(date, time, HOME_ZONE);
      if (!(instant > now())) {
        throw new Error(`${time} on ${date} is not in the future.`);
      }
      await jumpTo(() => instant);
    },
  };
};

export type Clock = ReturnType<typeof createClock>;
