import {
  isPaused,
  localDateOf,
  pauseMedicines,
  type RouteRequest,
  type Snapshot,
} from '@dosewren/domain';
import {createPauseEndedAlerts} from '../alerts/pauseAlerts';
import type {CallerContext} from './context';
import {changeRegimen} from './regimens';

/** Pauses or resumes medicines. Caretakers are told when a pause is ended early. */
export const setPause = (
  context: CallerContext,
  {params: {patientId}, body}: RouteRequest<'pauseMedicines'>,
): Promise<Snapshot> =>
  changeRegimen(context, patientId, async (regimen, tx) => {
    const {now} = context;
    const change = pauseMedicines(regimen, body, now);
    if (body.pause === null) {
      const today = localDateOf(now, regimen.patient.timeZone);
      const resumed = regimen.medicines.filter(
        medicine =>
          body.medicineIds.includes(medicine.id) && isPaused(medicine, today),
      );
      const links = await tx.careLinks.listByPatients([patientId]);
      const caretakerIds = links.map(link => link.caretakerId);
      await tx.alerts.add(
        createPauseEndedAlerts(patientId, resumed, caretakerIds, now),
      );
    }
    return change;
  });
