import {revokeSession} from '../../app/revokeSession';
import type {Device} from '../device';
import {DAY, HOUR, MINUTE} from '../model/calendar';
import type {World} from '../world';

export const disconnectDevice = ({environment, devices}: World) => {
  const {random, scheduleTask, incrementCount} = environment;
  const device = random.pickItem(devices);
  if (!device.isOnline) {
    return;
  }
  const duration = random.nextLogUniform(20 * MINUTE, 45 * DAY);
  device.setOnline(false);
  scheduleTask(duration, () => {
    incrementCount('faults: offline periods');
    incrementCount(
      'faults: offline periods over two weeks',
      Number(duration > 14 * DAY),
    );
    device.setOnline(true);
  });
};

export const stopServer = ({environment}: World) => {
  const {random, scheduleTask, incrementCount, logEvent} = environment;
  if (environment.isServerDown) {
    return;
  }
  incrementCount('faults: server outages');
  logEvent('server: down');
  environment.isServerDown = true;
  scheduleTask(random.nextLogUniform(5 * MINUTE, 4 * DAY), () => {
    logEvent('server: up');
    environment.isServerDown = false;
  });
};

const setClockError = (
  {environment}: World,
  device: Device,
  errorMs: number,
) => {
  environment.incrementCount('faults: phone clock changes');
  environment.logEvent(`${device.name}: clock error ${errorMs / MINUTE} min`);
  device.clockChangedAt = environment.clock.now();
  device.phone.clock.setError(errorMs);
};

export const skewClock = (world: World) => {
  const {random, clock, scheduleTask} = world.environment;
  const device = random.pickItem(world.devices);
  if (device.phone.clock.now() !== clock.now()) {
    return;
  }
  const errorMinutes =
    random.pickItem([-1, 1]) * random.nextLogUniform(2, 26 * 60);
  setClockError(world, device, errorMinutes * MINUTE);
  scheduleTask(random.nextLogUniform(10 * MINUTE, 10 * DAY), () =>
    setClockError(world, device, 0),
  );
};

export const expireSession = async ({environment, server, devices}: World) => {
  const device = environment.random.pickItem(devices);
  if (await revokeSession(server, device.phone)) {
    environment.incrementCount('faults: revoked sessions');
    environment.logEvent(`${device.name}: session revoked`);
  }
};

/** The system ends a suspended app to free memory. */
export const evictApp = ({environment, devices}: World) => {
  const device = environment.random.pickItem(devices);
  if (!device.isActive) {
    environment.logEvent(`${device.name}: evicted`);
    device.phone.kill();
  }
};

export const runBackgroundSync = ({environment, devices}: World) => {
  const device = environment.random.pickItem(devices);
  environment.logEvent(`${device.name}: background sync`);
  device.activateApp({isForeground: false});
  void device.phone.runBackgroundSync();
};

const setCanRecord = async (world: World, canRecord: boolean) => {
  world.environment.logEvent(`patient: setCanRecord ${canRecord}`);
  await world.patient.call('setCanRecord', {
    params: {linkId: world.linkId},
    body: {canRecord},
  });
  world.canCaretakerRecord = canRecord;
};

export const restrictCaretaker = (world: World) => {
  const {random, scheduleTask} = world.environment;
  scheduleTask(random.nextInteger(HOUR, 10 * DAY), () =>
    setCanRecord(world, true),
  );
  return setCanRecord(world, false);
};

export const switchPrimaryDevice = (world: World) => {
  world.primaryDevice = world.environment.random.pickItem(world.patientDevices);
};
