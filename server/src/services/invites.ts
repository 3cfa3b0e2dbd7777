import {randomInt} from 'node:crypto';
import {
  DAY,
  HOUR,
  limits,
  Refusal,
  type CareLink,
  type Instant,
  type Invite,
} from '@dosewren/domain';
import {createAlert} from '../alerts/alertRecords';
import type {StoredCareLink} from '../store/careLinkStore';
import type {StoredInvite} from '../store/inviteStore';
import type {StoredPatient} from '../store/patientStore';
import type {Tables} from '../store/store';
import {authorise} from './access';
import {toApiLink} from './careLinks';
import type {CallerContext} from './context';
import {countAttempt} from './rateLimits';
import {reviseForAccessChange} from './revisions';
import {hashShortCode, newId} from './secrets';

/** Without the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
const CODE_ALPHABET = '34679ACDEFGHJKMNPRTWXY';
const INVITE_LIFETIME = DAY;
// An invite is looked up by its hash, so all invites share one salt.
const CODE_SALT = 'dosewren invite';

const INVITES_BY_ACCOUNT = {name: 'invites', most: 100, per: DAY};
const TRIES_BY_ACCOUNT = {name: 'invite tries', most: 30, per: HOUR};
const TRIES_BY_NETWORK = {name: 'invite tries', most: 200, per: HOUR};

const generateCode = (): string =>
  Array.from(
    {length: limits.inviteCodeLength},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');

const createInvalidCodeError = (code: 'not_found' | 'code_expired'): Refusal =>
  new Refusal(code, 'Code invalid or expired.', 'code');

const checkCaretakerLimit = async (
  tables: Tables,
  patientId: string,
): Promise<void> => {
  const links = await tables.careLinks.listByPatients([patientId]);
  if (links.length >= limits.caretakersPerPatient) {
    throw new Refusal(
      'limit_reached',
      `A patient can have ${limits.caretakersPerPatient} caretakers.`,
    );
  }
};

const checkPatientLimit = async (
  tables: Tables,
  caretakerId: string,
): Promise<void> => {
  const links = await tables.careLinks.listByCaretakers([caretakerId]);
  if (links.length >= limits.patientsPerCaretaker) {
    throw new Refusal(
      'limit_reached',
      `A caretaker can have ${limits.patientsPerCaretaker} patients.`,
    );
  }
};

export const createInvite = async (context: CallerContext): Promise<Invite> => {
  const {store, caller, now} = context;
  const {patient} = authorise(caller, caller.accountId, 'owner');
  await countAttempt(context, INVITES_BY_ACCOUNT, patient.id);
  await checkCaretakerLimit(store, patient.id);

  const expiresAt = now + INVITE_LIFETIME;
  // Repeats only if the code collides with that of a stored invite.
  while (true) {
    const code = generateCode();
    const isStored = await store.invites.addNew({
      codeHash: await hashShortCode(code, CODE_SALT),
      patientId: patient.id,
      createdAt: now,
      expiresAt,
      usedBy: null,
    });
    if (isStored) {
      return {code, expiresAt};
    }
  }
};

/** Call it with the patient and the caretaker locked. */
const addCareLink = async (
  tx: Tables,
  {invite, patient}: {invite: StoredInvite; patient: StoredPatient},
  caretakerId: string,
  now: Instant,
): Promise<StoredCareLink> => {
  // A removed caretaker cannot return with a code they were given earlier.
  const revokedAt = await tx.careLinks.findRevokedAt(patient.id, caretakerId);
  if (revokedAt !== null && revokedAt > invite.createdAt) {
    throw createInvalidCodeError('code_expired');
  }
  await checkCaretakerLimit(tx, patient.id);
  await checkPatientLimit(tx, caretakerId);

  const link: StoredCareLink = {
    id: newId(),
    patientId: patient.id,
    caretakerId,
    canRecord: false,
    status: 'active',
    createdAt: now,
    revokedAt: null,
  };
  const alert = createAlert(
    {
      recipientId: patient.id,
      personId: caretakerId,
      content: {kind: 'caretakerLinked'},
    },
    now,
  );
  await Promise.all([
    tx.invites.markUsed(invite.codeHash, caretakerId),
    tx.careLinks.save(link),
    tx.alerts.add([alert]),
    tx.patients.save([reviseForAccessChange(patient)]),
  ]);
  return link;
};

/** A caller who is already linked gets that link, so a retry is harmless. */
export const redeemInvite = async (
  context: CallerContext,
  code: string,
): Promise<CareLink> => {
  const {store, caller, address, now} = context;
  const caretakerId = caller.accountId;
  authorise(caller, caretakerId, 'owner');
  await countAttempt(context, TRIES_BY_ACCOUNT, caretakerId);
  await countAttempt(context, TRIES_BY_NETWORK, address);

  const codeHash = await hashShortCode(code, CODE_SALT);
  const patientId = (await store.invites.find(codeHash))?.patientId;
  if (patientId === undefined) {
    throw createInvalidCodeError('not_found');
  }
  if (patientId === caretakerId) {
    throw new Refusal('own_invite', "You can't link to yourself.", 'code');
  }

  return store.transaction(async tx => {
    const people = await tx.patients.lock([patientId, caretakerId]);
    const patient = people.find(({id}) => id === patientId);
    const [invite, existingLink] = await Promise.all([
      tx.invites.find(codeHash),
      tx.careLinks.findActive(patientId, caretakerId),
    ]);
    if (!patient || !invite || invite.expiresAt <= now) {
      throw createInvalidCodeError('code_expired');
    }
    const isRetry = existingLink && invite.usedBy === caretakerId;
    if (invite.usedBy !== null && !isRetry) {
      throw createInvalidCodeError('code_expired');
    }
    const link =
      existingLink ??
      (await addCareLink(tx, {invite, patient}, caretakerId, now));
    return toApiLink(link, patient);
  });
};
