import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {useConnection} from '../../features/sync/useSync';
import {usePatientView} from '../../features/view/usePatientView';
import type {AppScreenProps} from '../../shared/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {IconButton} from '../../shared/ui/IconButton';
import {Screen} from '../../shared/ui/Screen';
import {MedicineDetail} from '../../widgets/medicines/MedicineDetail';
import {NotLoaded} from '../../widgets/common/NotLoaded';

export const MedicineDetailScreen = ({
  navigation,
  route,
}: AppScreenProps<'MedicineDetail'>): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {patientId, medicineId} = route.params;
  const {view, error} = usePatientView(patientId);
  const connection = useConnection();
  const medicine = view?.medicines.find(({id}) => id === medicineId);
  const isOwner = view?.access === 'owner';
  const notes = [
    view &&
      !isOwner &&
      t('medicines.readOnly', {name: view.patient.displayName}),
    connection !== 'online' && t('common.offline'),
  ].filter(Boolean);

  return (
    <Screen
      title={medicine ? format.medicine(medicine) : t('medicines.detail.title')}
      subtitle={notes.join(' · ') || undefined}
      onRefresh={useRuntime().refresh}
      actions={
        medicine &&
        isOwner && (
          <IconButton
            label={t('medicines.detail.edit')}
            icon={SquarePen}
            onPress={() => navigation.navigate('MedicineEditor', {medicineId})}
          />
        )
      }
    >
      {!view && <NotLoaded error={error} />}
      {view && medicine && <MedicineDetail view={view} medicine={medicine} />}
      {view && !medicine && (
        <Card>
          <EmptyState
            icon={Trash}
            tone="neutral"
            title={t('medicines.detail.goneTitle')}
            message={t('medicines.detail.gone')}
          />
        </Card>
      )}
    </Screen>
  );
};
