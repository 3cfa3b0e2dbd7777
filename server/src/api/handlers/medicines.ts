import {setMedicineStatus, type medicineRoutes} from '@dosewren/domain';
import {
  addMedicineOnce,
  editMedicineOnce,
  refillOnce,
} from '../../services/medicines';
import {setPause} from '../../services/pauses';
import {changeRegimen} from '../../services/regimens';
import type {Handlers} from '../handler';

export const medicineHandlers: Handlers<typeof medicineRoutes> = {
  addMedicine: addMedicineOnce,
  editMedicine: editMedicineOnce,
  setMedicineStatus: (
    context,
    {params: {patientId, medicineId: id}, body: {status}},
  ) =>
    changeRegimen(context, patientId, regimen =>
      setMedicineStatus(regimen, {id, status}, context.now),
    ),
  deleteMedicine: (context, {params: {patientId, medicineId: id}}) =>
    changeRegimen(context, patientId, regimen =>
      setMedicineStatus(regimen, {id, status: 'deleted'}, context.now),
    ),
  pauseMedicines: setPause,
  refill: refillOnce,
};
