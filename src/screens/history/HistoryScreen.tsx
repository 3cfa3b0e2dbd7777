import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHistoryMedicines} from '../../features/history/useHistoryMedicines';
import {useFormat} from '../../features/localisation/useFormat';
import {useConnection} from '../../features/sync/useSync';
import {usePatientView} from '../../features/view/usePatientView';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {Screen} from '../../shared/ui/Screen';
import {SelectedPatientBar} from '../../widgets/care/SelectedPatientBar';
import {NotLoaded} from '../../widgets/common/NotLoaded';
import {DoseFlow} from '../../widgets/doses/DoseFlow';
import {HistoryPage} from '../../widgets/history/HistoryPage';
import {MedicineFilter} from '../../widgets/history/MedicineFilter';
import {ReportButton} from '../../widgets/report/ReportButton';

const PatientHistory = (): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {patientId, followed} = useSelectedPatient();
  const {view, error} = usePatientView(patientId);
  const isOnline = useConnection() === 'online';
  const medicines = useHistoryMedicines(patientId);
  const [medicineId, setMedicineId] = useState<string>();
  const selectedMedicine = medicines.find(({id}) => id === medicineId);

  return (
    <Screen
      title={t('common.tabs.History')}
      subtitle={selectedMedicine && format.medicine(selectedMedicine)}
      subheader={followed && <SelectedPatientBar patient={followed} />}
      isOffline={!isOnline}
      actions={view && <ReportButton view={view} />}
      scrolls={!view}
    >
      {view ? (
        <DoseFlow patientId={patientId}>
          <HistoryPage
            view={view}
            medicines={medicines}
            medicineId={selectedMedicine?.id}
            filter={
              <MedicineFilter
                medicines={medicines}
                chosen={selectedMedicine}
                onChoose={setMedicineId}
              />
            }
          />
        </DoseFlow>
      ) : (
        <NotLoaded error={error} />
      )}
    </Screen>
  );
};

/** Keyed by patient, so the selected day and filter reset on a switch. */
export const HistoryScreen = (): ReactElement => (
  <PatientHistory key={useSelectedPatient().patientId} />
);
