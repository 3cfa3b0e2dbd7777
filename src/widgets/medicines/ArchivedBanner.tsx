import Archive from 'lucide-react-native/icons/archive';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetMedicineStatus} from '../../features/changes/useChanges';
import {useFormat} from '../../features/localisation/useFormat';
import {findDuplicateByName} from '../../features/medicines/duplicateName';
import {useIsOnline} from '../../features/sync/useSync';
import {Banner} from '../../shared/ui/Banner';
import {Gutter} from '../../shared/ui/layout';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';
import {showToast} from '../../shared/ui/toasts/showToast';
import type {MedicineProps} from './medicineProps';
import {MedicineSummary} from './MedicineSummary';

export const ArchivedBanner = ({
  view,
  medicine,
}: MedicineProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const restoring = useSetMedicineStatus();
  const [isConfirming, setIsConfirming] = useState(false);
  const {id, name} = medicine;
  const isOwner = view.access === 'owner';
  const activeMedicines = view.medicines.filter(
    ({status}) => status === 'active',
  );
  const duplicate = findDuplicateByName(activeMedicines, medicine);

  const restoreMedicine = (): void => {
    setIsConfirming(false);
    restoring.mutateAsync({medicineId: id, status: 'active'}).then(
      () => showToast({message: t('medicines.archive.restored', {name})}),
      error => showToast({message: format.error(error), tone: 'danger'}),
    );
  };

  return (
    <Gutter>
      <Banner
        tone="neutral"
        icon={Archive}
        title={t('medicines.archive.banner')}
        message={t(
          isOwner && !isOnline
            ? 'medicines.archive.restoreOffline'
            : 'medicines.archive.bannerMessage',
        )}
        action={
          isOwner
            ? {
                label: t('medicines.archive.restore'),
                onPress: duplicate
                  ? () => setIsConfirming(true)
                  : restoreMedicine,
                busy: restoring.isPending,
                disabled: !isOnline,
              }
            : undefined
        }
      />
      {duplicate && (
        <ConfirmSheet
          visible={isConfirming}
          title={t('editor.ask.sameName', {name: duplicate.name})}
          message={t('editor.ask.sameNameActive')}
          confirmLabel={t('medicines.archive.restoreAnyway')}
          onConfirm={restoreMedicine}
          onClose={() => setIsConfirming(false)}
        >
          <MedicineSummary medicine={duplicate} />
        </ConfirmSheet>
      )}
    </Gutter>
  );
};
