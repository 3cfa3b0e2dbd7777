import {indexById, type Period} from '@dosewren/domain';
import type {CallerContext} from '../services/context';
import {profileOf} from '../services/snapshots';
import type {StoredCareLink} from '../store/careLinkStore';
import type {Store} from '../store/store';
import {
  planDoseBatches,
  readAlertBatches,
  readDoseBatches,
  readStockChangeBatches,
} from './batches';
import {runQueryTask} from './taskQueue';

const FORMAT_VERSION = 1;
const ALL_DATES: Period = {from: '0001-01-01', to: '9999-12-31'};

/** One JSON object: the properties of `head`, then each of `arrays`, a row to a line. */
async function* generateJson(
  head: object,
  arrays: Record<string, AsyncIterable<object[]> | object[][]>,
): AsyncGenerator<string> {
  yield JSON.stringify(head, null, 2).slice(0, -'\n}'.length);
  for (const [name, batches] of Object.entries(arrays)) {
    yield `,\n  "${name}": [`;
    let separator = '';
    for await (const rows of batches) {
      if (rows.length > 0) {
        yield (
          separator + rows.map(row => `\n    ${JSON.stringify(row)}`).join()
        );
        separator = ',';
      }
    }
    yield '\n  ]';
  }
  yield '\n}\n';
}

/** The other person is named only while the link is active. */
const readCareLinks = async (
  store: Store,
  accountId: string,
): Promise<object[]> => {
  const links = await store.exports.listCareLinks(accountId);
  const getOtherId = ({patientId, caretakerId}: StoredCareLink): string =>
    patientId === accountId ? caretakerId : patientId;
  const profiles = indexById(
    await store.patients.findAll(links.map(getOtherId)),
  );
  return links.map(link => ({
    id: link.id,
    role: link.patientId === accountId ? 'patient' : 'caretaker',
    otherPersonName:
      link.status === 'active'
        ? profiles.get(getOtherId(link))?.displayName
        : null,
    canRecord: link.canRecord,
    status: link.status,
    createdAt: link.createdAt,
    revokedAt: link.revokedAt,
  }));
};

/** An alert about someone else holds their health data, so it has no `content`. */
async function* readAlerts(context: CallerContext): AsyncGenerator<object[]> {
  const {accountId} = context.caller;
  for await (const alerts of readAlertBatches(context, accountId)) {
    yield alerts.map(
      ({id, personId, content, createdAt, updatedAt, isRead}) => ({
        id,
        kind: content.kind,
        createdAt,
        updatedAt,
        isRead,
        content: personId === accountId ? content : null,
      }),
    );
  }
}

/** Reads the small tables now, and the large ones as the result is consumed. */
export const readAccountData = async (
  context: CallerContext,
): Promise<AsyncIterable<string>> => {
  const {store, now} = context;
  const {accountId} = context.caller;
  const patient = await store.patients.find(accountId);
  const head = await runQueryTask(async () => ({
    formatVersion: FORMAT_VERSION,
    exportedAt: now,
    account: await store.accounts.find(accountId),
    profile: patient ? profileOf(patient) : null,
    careLinks: await readCareLinks(store, accountId),
    supportCalls: await store.supportCalls.list(accountId),
    medicines: await store.medicines.listAll(accountId),
  }));
  const medicineIds = head.medicines.map(({id}) => id);
  const doseBatches = await planDoseBatches(context, accountId, ALL_DATES);
  return generateJson(head, {
    alerts: patient ? readAlerts(context) : [],
    doses: readDoseBatches(context, accountId, doseBatches, batch =>
      store.doses.list(accountId, batch),
    ),
    stockChanges: readStockChangeBatches(context, accountId, medicineIds),
  });
};
