import type {PushMessage, RouteName} from '@dosewren/domain';
import {linkPeople} from '../server/care';
import {signUp} from '../server/client';
import {createMemoryServer} from '../server/memoryServer';
import {createDevice, type Device} from './device';
import type {Environment} from './environment';
import {SECOND} from './model/calendar';
import {createModel, type ModelAction} from './model/state';

/** Transitions at midnight and by 30 minutes, fractional offsets, and both sides of the date line. */
export const TIME_ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'America/Santiago',
  'America/St_Johns',
  'Europe/London',
  'Europe/Madrid',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Honolulu',
];

/** Push is unreliable, and no check may depend on the sync that it starts. */
const PUSH_DELIVERY_PROBABILITY = 0.15;

/** What a user did, recorded independently of the app. */
export type Tap = Pick<ModelAction, 'takenAt' | 'amount' | 'seen'> & {
  device: Device;
  kind: ModelAction['kind'] | 'refill';
  medicineId: string;
  /** Undefined for a refill, and for an as-needed dose, whose id the app generates. */
  doseId?: string;
  tappedAt: number;
  phoneTime: number;
  /** The time of the device's last complete sync before the tap. */
  previousSyncAt: number;
  /** Whether the app confirmed it. An unconfirmed tap may count once or not at all. */
  isConfirmed: boolean;
  /** Set when the server first receives it. */
  clientId?: string;
  outcome?: 'accepted' | 'refused';
  /** Whether it is a Taken that arrived after another Taken of the same dose. */
  isSecondTaken?: boolean;
};

/** A change that a user has submitted. The model applies it when the server accepts it. */
export type PendingChange = {
  /** False once the app process that sends it has been killed. */
  isInFlight: () => boolean;
  route: RouteName;
  applyToModel: (requestBody: {clientId: string}) => void;
  isApplied: boolean;
};

/** The server, a patient with two phones, a linked caretaker, and the model. */
export const createWorld = async (environment: Environment) => {
  const {random, clock, scheduleTask} = environment;
  const devices: Device[] = [];
  const pushCounts = new Map<string, number>();

  const sendPush = async (pushToken: string, message: PushMessage) => {
    pushCounts.set(message.alertId, (pushCounts.get(message.alertId) ?? 0) + 1);
    for (const device of devices) {
      const isRecipient = (await device.phone.push.token()) === pushToken;
      if (
        isRecipient &&
        device.isOnline &&
        random.nextBoolean(PUSH_DELIVERY_PROBABILITY)
      ) {
        scheduleTask(SECOND, () => {
          device.activateApp({isForeground: false});
          void device.phone.push.inject(message);
        });
      }
    }
  };
  const server = createMemoryServer({clock, pushSender: {send: sendPush}});

  const timeZone = random.pickItem(TIME_ZONES);
  const patient = await signUp(server, 'Ann', {timeZone});
  const caretaker = await signUp(server, 'Ben');
  const {linkId} = await linkPeople(patient, caretaker);
  await patient.call('setCanRecord', {
    params: {linkId},
    body: {canRecord: true},
  });

  const patientDevices = (['android', 'ios'] as const).map(platform =>
    createDevice(environment, server, {
      name: platform,
      user: patient,
      platform,
      hasPush: random.nextBoolean(0.5),
      locale: {timeZone},
    }),
  );
  const caretakerDevice = createDevice(environment, server, {
    name: 'caretaker',
    user: caretaker,
    platform: 'ios',
    hasPush: true,
  });
  devices.push(...patientDevices, caretakerDevice);
  for (const {phone, user, suspendApp} of devices) {
    await phone.launch();
    await phone.signIn(user.email);
    suspendApp();
  }

  return {
    environment,
    server,
    patient,
    caretaker,
    linkId,
    devices,
    patientDevices,
    caretakerDevice,
    /** By alert id. */
    pushCounts,
    model: createModel(timeZone),
    /** The phone on which the patient usually answers. */
    primaryDevice: random.pickItem(patientDevices),
    canCaretakerRecord: true,
    /** When the server last accepted a change to a medicine or to the settings. */
    lastChangeAt: 0,
    /** Taps made since their device's last complete sync. */
    unsyncedTaps: [] as Tap[],
    pendingChange: undefined as PendingChange | undefined,
  };
};
export type World = Awaited<ReturnType<typeof createWorld>>;
