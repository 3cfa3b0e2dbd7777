import {
  applyDoseAction,
  checkDoseAction,
  correctActionTimes,
  identityOf,
  Refusal,
  unstoredDose,
  type RouteReply,
  type RouteRequest,
} from '@dosewren/domain';
import {updateMissedDoseAlerts} from '../alerts/missedDoseAlerts';
import {withLockedPatient} from './access';
import type {CallerContext} from './context';
import {generateDoses} from './generation';
import {findTappedMedicine} from './medicines';
import {revised} from './revisions';

export const recordDose = (
  context: CallerContext,
  {params: {patientId}, body}: RouteRequest<'recordDose'>,
): Promise<RouteReply<'recordDose'>> =>
  withLockedPatient(context, patientId, 'record', async (tx, locked) => {
    const {caller, now} = context;
    const {id: doseId, medicineId} = body.dose;
    if (identityOf(doseId).medicineId !== medicineId) {
      throw new Refusal(
        'invalid_input',
        "That is another medicine's dose.",
        'dose.id',
      );
    }
    const action = correctActionTimes(
      body.action,
      body.sentAt,
      now,
      body.clockSample,
    );
    const {clientId} = action;
    const caretakerId =
      caller.accountId === patientId ? undefined : caller.accountId;

    // A phone derives doses by itself, so it may be ahead of a late job.
    const [current = locked] = await generateDoses(tx, [locked], now);
    const [before, stored, isRepeat, actor] = await Promise.all([
      findTappedMedicine(tx, patientId, medicineId),
      tx.doses.find(patientId, doseId),
      tx.receipts.has(patientId, clientId),
      caretakerId ? tx.patients.find(caretakerId) : current,
    ]);
    if (isRepeat) {
      return {
        revision: current.revision,
        dose: stored ?? null,
        stockQty: before.stockQty,
      };
    }

    const target = stored ?? unstoredDose(body.dose);
    checkDoseAction(target, action);
    const by = actor ? {id: actor.id, name: actor.displayName} : null;
    const {dose, medicine, stockChange} = applyDoseAction(
      target,
      {...action, by},
      before,
      current,
    );

    const patient = revised(current, context);
    await Promise.all([
      dose
        ? tx.doses.save(patientId, [dose])
        : tx.doses.remove(patientId, [doseId]),
      stockChange && tx.medicines.save(patientId, [medicine]),
      stockChange && tx.stockChanges.add(patientId, [stockChange]),
      tx.receipts.add({
        patientId,
        clientId,
        receivedAt: now,
        doseId,
        action,
        caretakerId,
      }),
      tx.patients.save([patient]),
    ]);
    if (target.alerted) {
      await updateMissedDoseAlerts(tx, {patientId, doseId}, dose, now);
    }
    return {revision: patient.revision, dose, stockQty: medicine.stockQty};
  });
