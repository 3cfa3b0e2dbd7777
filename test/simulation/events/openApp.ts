import type {PatientView} from '../../../src/features/view/patientView';
import {AppError} from '../../../src/features/api/appError';
import type {Device} from '../device';
import {SECOND} from '../model/calendar';
import type {World} from '../world';

/** The app shows an `AppError` to its user. The run fails on any other error. */
export const ignoreAppError = (error: unknown) => {
  if (!(error instanceof AppError)) {
    console.warn(error);
  }
};

/** Brings the app to the foreground, and calls `onScreen` within seconds unless it is killed. */
export const openApp = (
  world: World,
  device: Device,
  onScreen?: (view: PatientView) => unknown,
) => {
  const {random, scheduleTask, logEvent} = world.environment;
  const {phone, user} = device;
  logEvent(`${device.name}: foreground`);
  device.activateApp({isForeground: true});

  scheduleTask(random.nextInteger(SECOND, 8 * SECOND), () => {
    if (!device.isActive) {
      return;
    }
    if (phone.runtime.session.state().status === 'expired') {
      logEvent(`${device.name}: sign in`);
      phone.signIn(user.email).catch(ignoreAppError);
      return;
    }
    onScreen?.(phone.runtime.views.of(world.patient.id)!);
  });
};

/** Usually the primary device. */
export const pickPatientDevice = ({
  environment: {random},
  primaryDevice,
  patientDevices,
}: World) =>
  random.nextBoolean(0.7) ? primaryDevice : random.pickItem(patientDevices);
