import {
  createDose,
  createTakenDose,
  parseTime,
} from '../../../test/domain/createDose';
import {selectCollapsedDoses} from './collapsedDoses';

const takenDoses = ['05:00', '06:00', '07:00', '08:00', '09:00'].map(time =>
  createTakenDose(time),
);
const missedDose = createDose('10:00', {state: 'missed'});
const eveningDose = createDose('20:00');

const createVisit = (startTime, answeredDoses = []) => ({
  startedAt: parseTime(startTime),
  isAnsweredDuringVisit: dose => answeredDoses.includes(dose),
});

test('four answered doses stay listed', () => {
  expect(
    selectCollapsedDoses(takenDoses.slice(1), createVisit('20:00')),
  ).toEqual([]);
});

test('a missed dose stays listed while no dose is due soon', () => {
  const doses = [...takenDoses, missedDose, eveningDose];
  expect(selectCollapsedDoses(doses, createVisit('17:59'))).toEqual(takenDoses);
});

test('a missed dose collapses when another is due soon', () => {
  const doses = [...takenDoses, missedDose, eveningDose];
  expect(selectCollapsedDoses(doses, createVisit('18:00'))).toEqual([
    ...takenDoses,
    missedDose,
  ]);
});

test('answering the due dose changes nothing during the visit', () => {
  const answeredDose = createTakenDose('20:00');
  const doses = [...takenDoses, missedDose, answeredDose];
  expect(
    selectCollapsedDoses(doses, createVisit('20:00', [answeredDose])),
  ).toEqual([...takenDoses, missedDose]);
});

test('a dose that becomes missed during the visit stays listed', () => {
  const doses = [...takenDoses, missedDose, createDose('11:00')];
  expect(selectCollapsedDoses(doses, createVisit('10:59'))).toEqual(takenDoses);
});

test('a pending dose past its grace period stays listed', () => {
  const doses = [
    ...takenDoses,
    createDose('10:00', {kind: 'quiet'}),
    eveningDose,
  ];
  expect(selectCollapsedDoses(doses, createVisit('20:00'))).toEqual(takenDoses);
});
