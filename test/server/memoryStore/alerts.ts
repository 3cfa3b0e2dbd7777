import type {AlertVersion} from '@dosewren/domain';
import type {
  AlertStore,
  StoredAlert,
} from '../../../server/src/store/alertStore';
import {removeWhere, update, where, type Rows} from './rows';

const compareVersions = (a: AlertVersion, b: AlertVersion) =>
  a.updatedAt - b.updatedAt || Number(a.id > b.id) - Number(a.id < b.id);

const compareUrgency = (a: StoredAlert, b: StoredAlert) =>
  Number(a.content.kind !== 'missedDoses') -
    Number(b.content.kind !== 'missedDoses') ||
  a.nextAttemptAt! - b.nextAttemptAt!;

export const createAlertStore = ({alerts}: Rows): AlertStore => {
  const save = async (saved: StoredAlert[]) =>
    saved.forEach(alert => alerts.set(alert.id, alert));

  return {
    add: save,
    save,
    list: async (recipientId, cursor, limit) =>
      where(alerts, alert => alert.recipientId === recipientId)
        .filter(alert => !cursor || compareVersions(alert, cursor) < 0)
        .sort((a, b) => compareVersions(b, a))
        .slice(0, limit),
    countUnread: async recipientId =>
      where(alerts, alert => alert.recipientId === recipientId && !alert.isRead)
        .length,
    markRead: async (recipientId, versions) =>
      versions.forEach(({id, updatedAt}) =>
        update(alerts, id, alert =>
          alert.recipientId === recipientId && alert.updatedAt === updatedAt
            ? {isRead: true}
            : {},
        ),
      ),
    lockByDose: async (patientId, doseId) =>
      where(alerts, ({personId}) => personId === patientId).flatMap(
        ({content, ...alert}) =>
          content.kind === 'missedDoses' &&
          content.doses.some(({id}) => id === doseId)
            ? {...alert, content}
            : [],
      ),
    claimDue: async (now, leaseEndsAt, limit) => {
      const claimed = where(
        alerts,
        ({nextAttemptAt}) => nextAttemptAt !== null && nextAttemptAt <= now,
      )
        .sort(compareUrgency)
        .slice(0, limit)
        .map(alert => ({
          ...alert,
          nextAttemptAt: leaseEndsAt,
          attemptCount: alert.attemptCount + 1,
        }));
      await save(claimed);
      return claimed;
    },
    finishAttempts: async (attempts, now) =>
      attempts.forEach(({id, updatedAt, ...result}) =>
        update(alerts, id, alert => ({
          wasSent: alert.wasSent || result.wasSent,
          nextAttemptAt:
            alert.updatedAt === updatedAt ? result.nextAttemptAt : now,
        })),
      ),
    removeByPerson: async (recipientId, personId, kinds) =>
      removeWhere(
        alerts,
        alert =>
          alert.recipientId === recipientId &&
          alert.personId === personId &&
          kinds.includes(alert.content.kind),
      ),
    removeUpdatedBefore: async instant =>
      removeWhere(alerts, ({updatedAt}) => updatedAt < instant),
  };
};
