import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetMedicineStatus} from '../../features/changes/useChanges';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsOnline} from '../../features/sync/useSync';
import {Banner} from '../../shared/ui/Banner';
import {Gutter} from '../../shared/ui/layout';
import {showToast} from '../../shared/ui/toasts/showToast';
import type {MedicineProps} from './medicineProps';

export const ArchivedBanner = ({
  view,
  medicine: {id, name},
}: MedicineProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const restoring = useSetMedicineStatus();
  const isOwner = view.access === 'owner';

  const restore = (): void => {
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
                onPress: restore,
                busy: restoring.isPending,
                disabled: !isOnline,
              }
            : undefined
        }
      />
    </Gutter>
  );
};
