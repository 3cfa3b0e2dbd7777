import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useConnection} from '../../features/sync/useSync';
import {usePatientView} from '../../features/view/usePatientView';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {Screen} from '../../shared/ui/Screen';
import {SelectedPatientBar} from '../../widgets/care/SelectedPatientBar';
import {MedicineList} from '../../widgets/medicines/MedicineList';
import {NotLoaded} from '../../widgets/common/NotLoaded';

export const MedicinesScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {patientId, followed} = useSelectedPatient();
  const {view, error} = usePatientView(patientId);
  return (
    <Screen
      title={t('common.tabs.Medicines')}
      subheader={followed && <SelectedPatientBar patient={followed} />}
      isOffline={useConnection() !== 'online'}
      scrolls={!view}
    >
      {view ? (
        <MedicineList key={patientId} view={view} />
      ) : (
        <NotLoaded error={error} />
      )}
    </Screen>
  );
};
