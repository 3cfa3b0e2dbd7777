import {
  addMedicine,
  applyRefill,
  correctTapTime,
  editMedicine,
  medicineIn,
  Refusal,
  type Medicine,
  type RouteReply,
  type RouteRequest,
  type Snapshot,
} from '@dosewren/domain';
import type {Tables} from '../store/store';
import {withLockedPatient} from './access';
import type {CallerContext} from './context';
import {changeRegimen} from './regimens';
import {revised} from './revisions';

/** Finds a deleted one too, because a tap may have been queued before that. */
export const findTappedMedicine = async (
  tx: Tables,
  patientId: string,
  medicineId: string,
): Promise<Medicine> => {
  const medicine = await tx.medicines.find(patientId, medicineId);
  if (!medicine) {
    throw new Refusal('not_found', 'There is no such medicine.');
  }
  return medicine;
};

export const addMedicineOnce = (
  context: CallerContext,
  {
    params,
    body: {clientId: id, details, stockQty},
  }: RouteRequest<'addMedicine'>,
): Promise<Snapshot> =>
  changeRegimen(context, params.patientId, regimen =>
    regimen.medicines.some(medicine => medicine.id === id)
      ? null
      : addMedicine(regimen, {id, details, stockQty}, context.now),
  );

export const editMedicineOnce = (
  context: CallerContext,
  {
    params: {patientId, medicineId: id},
    body: {clientId, basedOn, details, stockQty},
  }: RouteRequest<'editMedicine'>,
): Promise<Snapshot> =>
  changeRegimen(context, patientId, async (regimen, tx) => {
    if (await tx.receipts.has(patientId, clientId)) {
      return null;
    }
    if (medicineIn(regimen, id).updatedAt !== basedOn) {
      throw new Refusal(
        'edit_conflict',
        'This medicine was edited elsewhere in the meantime.',
      );
    }
    const change = editMedicine(regimen, {id, details, stockQty}, context.now);
    await tx.receipts.add({patientId, clientId, receivedAt: context.now});
    return change;
  });

export const refillOnce = (
  context: CallerContext,
  {
    params: {patientId},
    body: {refill, sentAt, clockSample},
  }: RouteRequest<'refill'>,
): Promise<RouteReply<'refill'>> =>
  withLockedPatient(context, patientId, 'owner', async (tx, locked) => {
    const {now} = context;
    const {clientId} = refill;
    const [before, isRepeat] = await Promise.all([
      findTappedMedicine(tx, patientId, refill.medicineId),
      tx.receipts.has(patientId, clientId),
    ]);
    if (isRepeat) {
      return {revision: locked.revision, medicine: before};
    }

    const at = correctTapTime(refill.at, sentAt, now, clockSample);
    const {medicine, stockChange} = applyRefill(before, {...refill, at});
    const patient = revised(locked, context);
    await Promise.all([
      tx.medicines.save(patientId, [medicine]),
      stockChange && tx.stockChanges.add(patientId, [stockChange]),
      tx.receipts.add({patientId, clientId, receivedAt: now}),
      tx.patients.save([patient]),
    ]);
    return {revision: patient.revision, medicine};
  });
