import assert from 'node:assert/strict';
import type {Dose} from '@dosewren/domain';
import type {Device} from '../device';
import {formatDay} from '../model/calendar';
import {getToday} from '../model/doses';
import type {Tap, World} from '../world';
import {describeTap} from './requests';
import {readServerDoses} from './server';

const requiresNotice = ({model}: World, tap: Tap) => {
  const actions = model.records.get(tap.doseId)?.actions ?? [];
  return (
    tap.outcome === 'refused' ||
    (tap.isSecondTaken && !actions.some(({kind}) => kind === 'undo'))
  );
};

/** After a complete sync, each confirmed tap has counted or its user has been told. */
export const checkTapsArrived = (world: World, device: Device) => {
  const {entries, notices} = device.phone.runtime.store.getState().outbox;
  assert(
    entries.length === 0,
    `${device.name}: the outbox is not empty after a sync`,
  );

  for (const tap of world.unsyncedTaps.filter(
    other => other.device === device,
  )) {
    assert(tap.outcome || !tap.isConfirmed, `${describeTap(tap)} was lost`);
    if (!tap.outcome) {
      world.environment.incrementCount(
        'exempt: unconfirmed taps that recorded nothing',
      );
    }
    if (requiresNotice(world, tap)) {
      const noticeCount = notices.filter(({id}) => id === tap.clientId).length;
      assert(
        noticeCount === 1,
        `${describeTap(tap)} has ${noticeCount} notices, expected 1`,
      );
      world.environment.incrementCount(
        tap.isSecondTaken
          ? 'taps: second Taken, with a notice'
          : 'taps: refused, with a notice',
      );
    }
  }
  world.unsyncedTaps = world.unsyncedTaps.filter(tap => tap.device !== device);
};

const indexById = (doses: Dose[]) =>
  Object.fromEntries(doses.map(dose => [dose.id, dose]));

/** After a complete sync, the device shows the server's medicines and doses. */
export const checkViewMatchesServer = async (world: World, device: Device) => {
  const {model, server, patient, environment} = world;
  const view = device.phone.runtime.views.of(patient.id)!;
  const yesterday = getToday(model, environment.clock.now()) - 1;
  const firstDate = formatDay(yesterday);
  const {generatedThrough} = (await server.store.patients.find(patient.id))!;
  const phoneTime = device.phone.clock.now();

  const shownDoses = view.doses.filter(
    ({localDate}) => localDate >= firstDate && localDate <= generatedThrough,
  );
  const expectedDoses = (await readServerDoses(world, yesterday)).map(
    (dose): Dose =>
      dose.state === 'pending' && dose.missedAt <= phoneTime
        ? {...dose, state: 'missed'}
        : dose,
  );
  assert.deepEqual(indexById(shownDoses), indexById(expectedDoses));
  assert.deepEqual(
    view.medicines,
    await server.store.medicines.listKept(patient.id),
  );
  environment.incrementCount('app: syncs compared with the server');
};
