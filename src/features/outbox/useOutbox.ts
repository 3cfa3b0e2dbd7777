import {useMemo} from 'react';
import {useLocalisation} from '../localisation/useFormat';
import {useNow, useRuntime} from '../runtime/RuntimeProvider';
import {useAccountId} from '../session/useSession';
import {useStoreValue} from '../store/useStoreValue';
import type {PatientCommands} from './createCommands';
import {describeNotice, type NoticeText} from './describeNotice';

/** The same object for as long as the patient is. It never causes a render. */
export const useCommands = (patientId: string): PatientCommands => {
  const runtime = useRuntime();
  return useMemo(() => runtime.commandsFor(patientId), [runtime, patientId]);
};

/** How many taps the server has not confirmed, which signing out would discard. */
export const useUnsyncedCount = (): number =>
  useStoreValue(state => state.outbox.entries.length);

export type ShownNotice = NoticeText & {id: string; dismiss: () => void};

/** What became of earlier taps, worded and oldest first, for every patient. */
export const useNotices = (): ShownNotice[] => {
  const runtime = useRuntime();
  const localisation = useLocalisation();
  const accountId = useAccountId();
  const now = useNow();
  return useStoreValue(state => state.outbox.notices).map(notice => ({
    ...describeNotice(notice, localisation, accountId, now),
    id: notice.id,
    dismiss: () => runtime.dismissNotice(notice.id).catch(console.warn),
  }));
};
