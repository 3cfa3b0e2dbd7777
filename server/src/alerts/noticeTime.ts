import {
  addDays,
  DAILY_NOTICE_TIME,
  instantOf,
  localDateOf,
  type Instant,
} from '@dosewren/domain';
import type {StoredPatient} from '../store/patientStore';

/** The first local 09:00 after `now`. */
export const getNextNoticeTime = (timeZone: string, now: Instant): Instant => {
  const today = localDateOf(now, timeZone);
  const todaysTime = instantOf(today, DAILY_NOTICE_TIME, timeZone);
  return todaysTime > now
    ? todaysTime
    : instantOf(addDays(today, 1), DAILY_NOTICE_TIME, timeZone);
};

/** `noticeAt` in another zone. It keeps its local date, so no date gets two. */
export const convertNoticeTime = (
  {noticeAt, timeZone}: StoredPatient,
  newTimeZone: string,
): Instant =>
  instantOf(localDateOf(noticeAt, timeZone), DAILY_NOTICE_TIME, newTimeZone);
