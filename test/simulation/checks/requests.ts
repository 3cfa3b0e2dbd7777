import assert from 'node:assert/strict';
import {correctTapTime, type RouteInput} from '@dosewren/domain';
import type {Exchange} from '../../app/transport';
import type {Device} from '../device';
import {applyAction, applyRefill} from '../model/actions';
import {DAY, formatInstant} from '../model/calendar';
import type {Tap, World} from '../world';

type TapRequest = RouteInput<'recordDose'>['body'] &
  RouteInput<'refill'>['body'];

export const describeTap = ({device, kind, tappedAt}: Tap) =>
  `${device.name}: the ${kind} tap at ${formatInstant(tappedAt)}`;

/** Every action that reaches the server comes from exactly one tap. */
const findTap = (
  world: World,
  device: Device,
  {action, dose, refill}: TapRequest,
) => {
  const {at, clientId} = action ?? refill;
  const tap = world.unsyncedTaps.find(
    candidate =>
      candidate.device === device &&
      candidate.phoneTime === at &&
      candidate.kind === (action?.kind ?? 'refill') &&
      candidate.medicineId === (dose ?? refill).medicineId &&
      (candidate.doseId === undefined || candidate.doseId === dose.id),
  );
  assert(tap, `${device.name} sent an action that matches no unsynced tap`);
  tap.clientId ??= clientId;
  assert.equal(
    tap.clientId,
    clientId,
    `${describeTap(tap)} was sent as two actions`,
  );
  return tap;
};

/**
 * The true time of the tap. If the phone's clock was set since its previous sync,
 * the server cannot know it, so the model adopts the server's estimate.
 */
const getTapTime = (
  {environment}: World,
  tap: Tap,
  {sentAt, clockSample}: TapRequest,
) => {
  if (tap.device.clockChangedAt < tap.previousSyncAt) {
    return tap.tappedAt;
  }
  const estimate = correctTapTime(
    tap.phoneTime,
    sentAt,
    environment.clock.now(),
    clockSample,
  );
  environment.incrementCount(
    `taps: across a clock change, ${estimate === tap.tappedAt ? 'exact' : 'inexact'} time`,
  );
  const sentAtEstimate = correctTapTime(
    tap.phoneTime,
    sentAt,
    environment.clock.now(),
  );
  environment.incrementCount(
    'taps: across a clock change, inexact by sentAt alone',
    Number(sentAtEstimate !== tap.tappedAt),
  );
  return estimate;
};

const acceptTap = (world: World, tap: Tap, request: TapRequest) => {
  const {model, environment} = world;
  const {kind, clientId, amount, seen} = tap;
  const medicine = model.medicines.get(tap.medicineId)!;
  const at = getTapTime(world, tap, request);
  tap.outcome = 'accepted';
  environment.incrementCount(`taps: ${kind}`);
  environment.logEvent(`${describeTap(tap)} is accepted`);
  if (kind === 'refill') {
    applyRefill(model, medicine, amount!, at);
    return;
  }
  const doseId = request.dose.id;
  tap.isSecondTaken =
    kind === 'taken' && model.records.get(doseId)?.intake !== undefined;
  const takenAt = Math.min(tap.takenAt ?? at, at);
  applyAction(model, medicine, doseId, {
    kind,
    clientId: clientId!,
    at,
    takenAt,
    amount,
    seen,
  });
};

const checkRefusal = (
  world: World,
  tap: Tap,
  request: TapRequest,
  code: string,
) => {
  const isForbidden =
    tap.device === world.caretakerDevice && !world.canCaretakerRecord;
  const answers = world.model.records.get(tap.doseId)?.answers ?? [];
  const isExpiredUndo =
    tap.kind === 'undo' &&
    answers.some(({at}) => getTapTime(world, tap, request) - at > DAY);
  assert(
    isForbidden || isExpiredUndo,
    `${describeTap(tap)} was refused with ${code}`,
  );
  world.environment.logEvent(`${describeTap(tap)} is refused with ${code}`);
  tap.outcome ??= 'refused';
};

const observeTapRequest = (
  world: World,
  device: Device,
  {requestBody, status, replyBody}: Exchange,
) => {
  const request = JSON.parse(requestBody);
  const tap = findTap(world, device, request);
  if (status !== 200) {
    checkRefusal(world, tap, request, JSON.parse(replyBody).code);
  } else if (tap.outcome !== 'accepted') {
    assert(
      device !== world.caretakerDevice || world.canCaretakerRecord,
      `${describeTap(tap)} was accepted without canRecord`,
    );
    acceptTap(world, tap, request);
  }
};

/** Updates the model from a request that reached the server. Reply bodies never feed it. */
export const observeExchange = (
  world: World,
  device: Device,
  exchange: Exchange,
) => {
  const {environment, pendingChange, patient} = world;
  const {name, path, status, requestBody, replyBody} = exchange;
  environment.incrementCount('app: requests');
  assert(
    status < 500 && status !== 400,
    `${name} answered ${status}: ${replyBody}`,
  );

  if (status === 401) {
    environment.incrementCount('faults: requests with an expired token');
  } else if (name === 'recordDose' || name === 'refill') {
    observeTapRequest(world, device, exchange);
  } else if (name === 'getHome' && path.includes(patient.id)) {
    device.activity.hasReadSnapshot = true;
  } else if (
    name === pendingChange?.route &&
    status === 200 &&
    !pendingChange.isApplied
  ) {
    environment.incrementCount(`changes: ${name}`);
    environment.logEvent(`${device.name}: ${name} is accepted`);
    pendingChange.isApplied = true;
    pendingChange.applyToModel(JSON.parse(requestBody ?? '{}'));
    world.lastChangeAt = environment.clock.now();
    device.activity.hasReadSnapshot = true;
  }
};
