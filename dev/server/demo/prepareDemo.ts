import {addDays, instantOf, localDateOf} from '@dosewren/domain';
import {buildApi} from '../../../server/src/api/buildApi';
import type {Dependencies} from '../../../server/src/dependencies';
import {deliverAlerts} from '../../../server/src/jobs/deliverAlerts';
import {runJobs} from '../../../server/src/jobs/runJobs';
import {testLogins} from '../../protocol';
import {createStillClock} from '../../standIns/adjustableClock';
import {signInApiUser, type ApiUser} from './apiUser';
import {createLocalMailbox} from '../localMailbox';
import {patientActionsOf} from './patientActions';
import {simulateDay} from './simulateDay';
import {HISTORY_DAYS, prescriptions} from './prescriptions';

const LINKED_DAYS_AGO = 14;
const ALERTS_READ_DAYS_AGO = 2;

const markAlertsRead = async (user: ApiUser): Promise<void> => {
  const {alerts} = await user.call('listAlerts', {query: {}});
  await user.call('markAlertsRead', {body: {alerts}});
};

/** Generates the test logins' history through the real routes and jobs, day by day. */
export const prepareDemo = async (
  present: Dependencies,
  timeZone: string,
): Promise<void> => {
  const end = present.clock.now();
  const dateOf = (daysAgo: number) =>
    addDays(localDateOf(end, timeZone), -daysAgo);
  const morningOf = (daysAgo: number) =>
    instantOf(dateOf(daysAgo), '07:30', timeZone);

  const clock = createStillClock(morningOf(HISTORY_DAYS));
  const dependencies = {...present, clock, mailer: createLocalMailbox(clock)};
  const past = {api: buildApi(dependencies), dependencies};
  // Past alerts go to the mailbox above, so none is sent in the present.
  const runDueJobs = async (): Promise<void> => {
    await runJobs(dependencies, clock.now());
    await deliverAlerts(dependencies);
  };
  const advanceClockTo = (instant: number): boolean => {
    clock.advance(Math.min(instant, end) - clock.now());
    return instant <= end;
  };

  const signUp = async (role: keyof typeof testLogins): Promise<ApiUser> => {
    const {email, name: displayName} = testLogins[role];
    const user = await signInApiUser(past, email);
    await user.call('createProfile', {
      body: {displayName, timeZone, language: 'en', uses24HourClock: true},
    });
    return user;
  };

  const user = await signUp('patient');
  const caretaker = await signUp('caretaker');
  if (user.hasProfile) {
    return;
  }

  const patient = patientActionsOf(user);
  for (const prescription of prescriptions) {
    await patient.addMedicine(prescription, dateOf(HISTORY_DAYS));
  }
  for (let daysAgo = HISTORY_DAYS; daysAgo >= 0; daysAgo--) {
    advanceClockTo(morningOf(daysAgo));
    if (daysAgo === LINKED_DAYS_AGO) {
      const {code} = await user.call('createInvite');
      await caretaker.call('redeemInvite', {body: {code}});
    }
    if (daysAgo === ALERTS_READ_DAYS_AGO) {
      await Promise.all([user, caretaker].map(markAlertsRead));
    }
    await simulateDay({
      patient,
      date: dateOf(daysAgo),
      daysAgo,
      advanceClockTo,
      runDueJobs,
    });
  }
  advanceClockTo(end);
  await runDueJobs();
};
