import {isCurrent, isPaused, getRunOutDate} from '@dosewren/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Row';
import {MedicineMarks} from './MedicineMarks';
import type {MedicineProps} from './medicineProps';
import {SupplyMeters} from './SupplyMeters';

const RunOutRow = ({
  view: {doses, today},
  medicine,
}: MedicineProps): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  if (!isCurrent(medicine, today) || medicine.stockQty === 0) {
    return null;
  }
  const runOutDate = getRunOutDate(medicine, doses, today);
  if (runOutDate) {
    return (
      <Row
        icon={CalendarX}
        label={t('medicines.stock.runsOut')}
        value={format.relativeDay(runOutDate, today)}
        hint={t('medicines.stock.threshold', {
          count: medicine.refillThresholdDays,
        })}
      />
    );
  }
  const hasPlannedDoses =
    medicine.schedule.kind !== 'asNeeded' && !isPaused(medicine, today);
  return medicine.endDate && hasPlannedDoses ? (
    <Row icon={CalendarCheck} label={t('medicines.stock.coversCourse')} />
  ) : null;
};

type StockCardProps = MedicineProps & {onRefill?: () => void};

export const StockCard = ({
  onRefill,
  ...props
}: StockCardProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Card>
      <MedicineMarks {...props} underBanners />
      <SupplyMeters {...props} />
      <RunOutRow {...props} />
      {onRefill && (
        <Button label={t('medicines.refill.action')} onPress={onRefill} />
      )}
    </Card>
  );
};
