import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {supplyOf} from '../../features/medicines/supply';
import {Banner} from '../../shared/ui/Banner';
import {Gutter} from '../../shared/ui/layout';
import {ArchivedBanner} from './ArchivedBanner';
import {ManageCard} from './ManageCard';
import type {MedicineProps} from './medicineProps';
import {PauseBanner} from './PauseBanner';
import {PrescriptionCard} from './PrescriptionCard';
import {RecentDoses} from './RecentDoses';
import {RefillSheet} from './RefillSheet';
import {StockCard} from './StockCard';

export const MedicineDetail = (shown: MedicineProps): ReactElement => {
  const {t} = useTranslation();
  const [isRefilling, setIsRefilling] = useState(false);
  const {view, medicine} = shown;
  const isOwner = view.access === 'owner';
  const isArchived = medicine.status === 'archived';
  return (
    <>
      {isArchived && <ArchivedBanner {...shown} />}
      <PauseBanner {...shown} />
      {supplyOf(view, medicine).level === 'out' && (
        <Gutter>
          <Banner tone="danger" title={t('medicines.stock.out')} />
        </Gutter>
      )}
      <StockCard
        {...shown}
        onRefill={
          isOwner && !isArchived ? () => setIsRefilling(true) : undefined
        }
      />
      <PrescriptionCard {...shown} />
      <RecentDoses {...shown} />
      {isOwner && <ManageCard {...shown} />}
      <RefillSheet
        medicineId={isRefilling ? medicine.id : null}
        onClose={() => setIsRefilling(false)}
      />
    </>
  );
};
