import {useIsFocused} from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCareCircle} from '../../features/cache/useServerData';
import {useFormat} from '../../features/localisation/useFormat';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {useAccountId} from '../../features/session/useSession';
import {useConnection} from '../../features/sync/useSync';
import {usePatientView} from '../../features/view/usePatientView';
import type {AppScreenProps} from '../../shared/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {IconButton} from '../../shared/ui/IconButton';
import {Screen} from '../../shared/ui/Screen';
import {SelectedPatientBar} from '../../widgets/care/SelectedPatientBar';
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
  const isOwner = patientId === useAccountId();
  const followedPatient = useCareCircle().data?.patients.find(
    ({person}) => person.id === patientId,
  );

  const hasAccess = isOwner || followedPatient !== undefined;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && !hasAccess) {
      navigation.goBack();
    }
  }, [isFocused, hasAccess, navigation]);

  return (
    <Screen
      title={medicine ? format.medicine(medicine) : t('medicines.detail.title')}
      isOffline={connection !== 'online'}
      subheader={
        followedPatient && (
          <SelectedPatientBar
            patient={followedPatient}
            onSwitchBack={navigation.goBack}
          />
        )
      }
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
