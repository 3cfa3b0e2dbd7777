import {isCurrent, runsOutOn} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';
import {MedicineMarks} from './MedicineMarks';
import type {MedicineProps} from './medicineProps';
import {SupplyMeters} from './SupplyMeters';

const Outlook = ({
  view: {doses, today},
  medicine,
}: MedicineProps): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const date =
    isCurrent(medicine, today) &&
    medicine.stockQty > 0 &&
    runsOutOn(medicine, doses, today);
  return date ? (
    <Row
      label={t('medicines.stock.runsOut')}
      value={format.relativeDay(date, today)}
      hint={t('medicines.stock.threshold', {
        count: medicine.refillThresholdDays,
      })}
    />
  ) : null;
};

type StockCardProps = MedicineProps & {onRefill?: () => void};

export const StockCard = ({
  onRefill,
  ...shown
}: StockCardProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Card>
      <MedicineMarks {...shown} underBanners />
      <SupplyMeters {...shown} />
      <Outlook {...shown} />
      {onRefill && (
        <Button label={t('medicines.refill.action')} onPress={onRefill} />
      )}
    </Card>
  );
};
