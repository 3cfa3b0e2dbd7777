import type {Medicine} from '@dosewren/domain';
import type {PatientView} from '../../features/view/patientView';

/** One medicine, and the view that holds it. */
export type MedicineProps = {view: PatientView; medicine: Medicine};
