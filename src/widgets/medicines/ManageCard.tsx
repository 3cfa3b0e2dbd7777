import type {Medicine} from '@dosewren/domain';
import Archive from 'lucide-react-native/icons/archive';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDeleteMedicine,
  useSetMedicineStatus,
} from '../../features/changes/useChanges';
import {canPause} from '../../features/medicines/pauses';
import {useIsOnline} from '../../features/sync/useSync';
import {useAppNavigation} from '../../shared/navigation/routes';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';
import {showToast} from '../../shared/ui/toasts/showToast';
import {NeedsInternet} from '../common/NeedsInternet';
import {ChangeSheet} from './ChangeSheet';
import type {MedicineProps} from './medicineProps';
import {PauseSheet} from './PauseSheet';

type QuestionProps = {medicine: Medicine; onClose: () => void};

const ArchiveSheet = ({
  medicine: {id, name},
  onClose,
}: QuestionProps): ReactElement => {
  const {t} = useTranslation();
  const archiving = useSetMedicineStatus();
  return (
    <ChangeSheet
      title={t('medicines.archive.title', {name})}
      message={t('medicines.archive.message')}
      confirmLabel={t('medicines.archive.action')}
      request={archiving}
      onConfirm={() =>
        archiving.mutate(
          {medicineId: id, status: 'archived'},
          {
            onSuccess: () => {
              onClose();
              showToast({message: t('medicines.archive.done', {name})});
            },
          },
        )
      }
      onClose={onClose}
    />
  );
};

const DeleteSheet = ({
  medicine: {id, name},
  onClose,
}: QuestionProps): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const deleting = useDeleteMedicine();
  // This sheet goes with the medicine, so `mutate` would never call back.
  const remove = (): void => {
    deleting.mutateAsync(id).then(() => {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      showToast({message: t('medicines.delete.done', {name})});
    }, console.warn);
  };
  return (
    <ChangeSheet
      danger
      title={t('medicines.delete.title', {name})}
      message={t('medicines.delete.message')}
      confirmLabel={t('medicines.delete.action')}
      request={deleting}
      onConfirm={remove}
      onClose={onClose}
    />
  );
};

export const ManageCard = ({
  view: {today},
  medicine,
}: MedicineProps): ReactElement => {
  const {t} = useTranslation();
  const isOffline = !useIsOnline();
  const [asking, setAsking] = useState<'pause' | 'archive' | 'delete' | null>(
    null,
  );
  const close = (): void => setAsking(null);
  return (
    <Card>
      <NeedsInternet message={t('medicines.detail.needsInternet')} />
      {canPause(medicine, today) && (
        <Row
          icon={CirclePause}
          label={t('medicines.pause.action')}
          hint={t('medicines.pause.hint')}
          disabled={isOffline}
          onPress={() => setAsking('pause')}
        />
      )}
      {medicine.status === 'active' && (
        <Row
          icon={Archive}
          label={t('medicines.archive.action')}
          hint={t('medicines.archive.hint')}
          disabled={isOffline}
          onPress={() => setAsking('archive')}
        />
      )}
      <Row
        icon={Trash}
        tone="danger"
        label={t('medicines.delete.action')}
        disabled={isOffline}
        onPress={() => setAsking('delete')}
      />
      {asking === 'pause' && (
        <PauseSheet
          title={t('medicines.pause.title', {name: medicine.name})}
          medicines={[medicine]}
          today={today}
          onClose={close}
        />
      )}
      {asking === 'archive' && (
        <ArchiveSheet medicine={medicine} onClose={close} />
      )}
      {asking === 'delete' && (
        <DeleteSheet medicine={medicine} onClose={close} />
      )}
    </Card>
  );
};
