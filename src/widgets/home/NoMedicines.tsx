import Pill from 'lucide-react-native/icons/pill';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PatientView} from '../../features/view/patientView';
import {useAppNavigation} from '../../shared/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {CaretakerEntryCard} from '../care/CaretakerEntryCard';

type NoMedicinesProps = {view: PatientView};

export const NoMedicines = ({view}: NoMedicinesProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const emptyStateProps =
    view.access === 'owner'
      ? {
          message: t('medicines.empty.own'),
          action: {
            label: t('medicines.add'),
            onPress: () => navigation.navigate('MedicineEditor', {}),
          },
        }
      : {
          message: t('medicines.empty.followed', {
            name: view.patient.displayName,
          }),
        };
  return (
    <>
      <Card>
        <EmptyState
          icon={Pill}
          title={t('medicines.empty.title')}
          {...emptyStateProps}
        />
      </Card>
      {view.access === 'owner' && <CaretakerEntryCard />}
    </>
  );
};
