import {DAY, type Instant} from '@dosewren/domain';
import type {MorningNotice} from './morningNotices';
import {firstDoseBeyondView, placesForOpenApp} from './openAppNotices';
import type {Ring} from './rings';
import {soonestFirst, type Situation} from './situation';

type Candidate = Ring | MorningNotice;

/** One for a test reminder, and one for a write that comes before a cancel. */
const SPARE_PLACES = 2;
const SNOOZE_PLACES = 16;
const REPEAT_PLACES = 8;
const NOTICE_PLACES = 2;

/** Chooses what fits on the phone, and says when the first dose left out is due. */
export const sharePlaces = (
  candidates: Candidate[],
  placesInUse: number,
  situation: Situation,
): {chosen: Candidate[]; uncoveredFrom: Instant | null} => {
  const {phone, now} = situation;
  const places =
    phone.capacity - placesInUse - placesForOpenApp(situation) - SPARE_PLACES;
  const sorted = [...candidates].sort(soonestFirst);
  const chosen = new Set<Candidate>();
  const choose = (most: number, fits: (each: Candidate) => boolean): void => {
    const limit = Math.min(places, chosen.size + most);
    for (const each of sorted) {
      if (chosen.size >= limit) {
        return;
      }
      if (fits(each)) {
        chosen.add(each);
      }
    }
  };

  choose(SNOOZE_PLACES, ({kind}) => kind === 'snooze');
  choose(REPEAT_PLACES, ({kind, at}) => kind === 'repeat' && at <= now + DAY);
  choose(NOTICE_PLACES, ({kind}) => kind === 'refill');
  choose(NOTICE_PLACES, ({kind}) => kind === 'pauseEnded');
  choose(places, ({kind}) => kind === 'due');
  choose(places, () => true);

  const leftOut = sorted.find(each => each.kind === 'due' && !chosen.has(each));
  return {
    chosen: sorted.filter(each => chosen.has(each)),
    uncoveredFrom: leftOut?.at ?? firstDoseBeyondView(situation),
  };
};
