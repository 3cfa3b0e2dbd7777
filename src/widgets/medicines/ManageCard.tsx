import {isCurrent, isPaused, type Medicine} from '@dosewren/domain';
import Archive from 'lucide-react-native/icons/archive';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useDeleteMedicine,
  useSetMedicineStatus,
} from '../../features/changes/useChanges';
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
  const [openSheet, setOpenSheet] = useState<
    'pause' | 'archive' | 'delete' | null
  >(null);
  const activePause = isPaused(medicine, today) ? medicine.pause : null;
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Card>
      <NeedsInternet message={t('medicines.detail.needsInternet')} />
      {isCurrent(medicine, today) && (
        <Row
          icon={CirclePause}
          label={t(
            activePause ? 'medicines.pause.change' : 'medicines.pause.action',
          )}
          hint={t(
            activePause ? 'medicines.pause.changeHint' : 'medicines.pause.hint',
          )}
          disabled={isOffline}
          onPress={() => setOpenSheet('pause')}
        />
      )}
      {medicine.status === 'active' && (
        <Row
          icon={Archive}
          label={t('medicines.archive.action')}
          hint={t('medicines.archive.hint')}
          disabled={isOffline}
          onPress={() => setOpenSheet('archive')}
        />
      )}
      <Row
        icon={Trash}
        tone="danger"
        label={t('medicines.delete.action')}
        disabled={isOffline}
        onPress={() => setOpenSheet('delete')}
      />
      {openSheet === 'pause' && (
        <PauseSheet
          title={t('medicines.pause.title', {name: medicine.name})}
          medicines={[medicine]}
          today={today}
          initialResumesOn={activePause?.resumesOn}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'archive' && (
        <ArchiveSheet medicine={medicine} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && (
        <DeleteSheet medicine={medicine} onClose={closeSheet} />
      )}
    </Card>
  );
};
