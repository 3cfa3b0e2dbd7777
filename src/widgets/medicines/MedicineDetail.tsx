import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getSupply} from '../../features/medicines/supply';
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

export const MedicineDetail = (props: MedicineProps): ReactElement => {
  const {t} = useTranslation();
  const [isRefilling, setIsRefilling] = useState(false);
  const {view, medicine} = props;
  const isOwner = view.access === 'owner';
  const isArchived = medicine.status === 'archived';
  return (
    <>
      {isArchived && <ArchivedBanner {...props} />}
      <PauseBanner {...props} />
      {getSupply(view, medicine).level === 'out' && (
        <Gutter>
          <Banner
            tone="danger"
            title={t('medicines.stock.out')}
            message={isOwner ? t('medicines.stock.outAdvice') : undefined}
          />
        </Gutter>
      )}
      <StockCard
        {...props}
        onRefill={
          isOwner && !isArchived ? () => setIsRefilling(true) : undefined
        }
      />
      <PrescriptionCard {...props} />
      <RecentDoses {...props} />
      {isOwner && <ManageCard {...props} />}
      <RefillSheet
        medicineId={isRefilling ? medicine.id : null}
        onClose={() => setIsRefilling(false)}
      />
    </>
  );
};
