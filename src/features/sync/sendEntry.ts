import {shownDoseSchema} from '@dosewren/domain';
import type {Clock} from '../../shared/ports/clock';
import {checked, isRefusal} from '../api/appError';
import type {Api} from '../api/createApi';
import type {Patch} from '../cache/cachedData';
import {conflictNotice, type Notice} from '../outbox/notices';
import type {OutboxEntry} from '../outbox/outboxEntry';

type SendResult = {patch: Patch | null; notice: Notice | null};

/** Resolves once the server has accepted or refused `entry`. Rejects if it must be sent again. */
export const sendEntry = async (
  api: Api,
  clock: Clock,
  entry: OutboxEntry,
): Promise<SendResult> => {
  const {patientId, clockSample} = entry;
  const params = {patientId};
  // Read as each attempt is serialised: a slow token refresh must not count as clock error.
  const addSentAt = <Body extends object>(
    body: Body,
  ): Body & {sentAt: number} =>
    Object.defineProperty({...body, sentAt: 0}, 'sentAt', {
      get: () => clock.now(),
    });

  try {
    if (entry.kind === 'refill') {
      const patch = await api.call('refill', {
        params,
        body: addSentAt({refill: entry.action, clockSample}),
      });
      return {patch, notice: null};
    }
    const shown = checked(shownDoseSchema, entry.dose);
    const {revision, dose, stockQty} = await api.call('recordDose', {
      params,
      body: addSentAt({action: entry.action, dose: shown, clockSample}),
    });
    return {
      patch: {
        revision,
        medicine: {id: shown.medicineId, stockQty},
        dose: {id: shown.id, localDate: shown.localDate, stored: dose},
      },
      notice: conflictNotice(entry, dose),
    };
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const id = entry.action.clientId;
    return {
      patch: null,
      notice: {id, kind: 'refused', entry, code: error.code},
    };
  }
};
