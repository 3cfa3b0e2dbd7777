import {
  nextGenerationAt,
  type Regimen,
  type RegimenChange,
  type Snapshot,
} from '@dosewren/domain';
import {convertNoticeTime} from '../alerts/noticeTime';
import type {Tables} from '../store/store';
import {withLockedPatient} from './access';
import type {CallerContext} from './context';
import {revisedAndSynced} from './revisions';
import {profileOf, readCurrentDoses, readLockedSnapshot} from './snapshots';

/** Null means that this request has had its effect before. */
type Plan = (
  regimen: Regimen,
  tx: Tables,
) => Promise<RegimenChange | null> | RegimenChange | null;

/** Stores what one of the domain's edits works out for the caller's own regimen. */
export const changeRegimen = (
  context: CallerContext,
  patientId: string,
  plan: Plan,
): Promise<Snapshot> =>
  withLockedPatient(context, patientId, 'owner', async (tx, before) => {
    const [medicines, doses] = await Promise.all([
      tx.medicines.listAll(patientId),
      readCurrentDoses(tx, before, context.now),
    ]);
    const change = await plan(
      {patient: profileOf(before), medicines, doses},
      tx,
    );
    if (!change) {
      return readLockedSnapshot(context, tx, before, 'owner');
    }

    const after = {
      ...revisedAndSynced(before, context),
      ...change.patient,
      generateAt: nextGenerationAt(change.patient),
      noticeAt: convertNoticeTime(before, change.patient.timeZone),
    };
    await tx.medicines.save(patientId, change.medicines);
    await Promise.all([
      tx.patients.save([after]),
      tx.stockChanges.add(patientId, change.stockChanges),
      tx.doses.remove(patientId, change.removedDoseIds),
      tx.doses.save(patientId, change.changedDoses),
      tx.doses.addNew(change.addedDoses.map(dose => ({...dose, patientId}))),
    ]);
    return readLockedSnapshot(context, tx, after, 'owner');
  });
