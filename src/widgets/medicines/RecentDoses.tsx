import {addDays, tallyOf} from '@dosewren/domain';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useHistory} from '../../features/view/useHistory';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {DayCard} from '../../shared/ui/DayCard';
import {Skeleton} from '../../shared/ui/Skeleton';
import {DoseList} from '../doses/DoseList';
import type {MedicineProps} from './medicineProps';

const RECENT_DAYS = 14;
/** Two weeks can hold 112 doses, which would bury the actions below them. */
const FIRST_ROWS = 5;

export const RecentDoses = ({
  view: {patient, today},
  medicine,
}: MedicineProps): ReactElement => {
  const {t} = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const {doses, isLoading, error} = useHistory(patient.id, {
    from: addDays(today, 1 - RECENT_DAYS),
    to: today,
    medicineId: medicine.id,
  });
  const shown = useMemo(
    () => doses.slice(showsAll ? 0 : -FIRST_ROWS).reverse(),
    [doses, showsAll],
  );
  const {taken, skipped, missed} = tallyOf(doses);
  const total = taken + skipped + missed;
  const isWhole = !isLoading && !error;

  if (isLoading && doses.length === 0) {
    return <Skeleton rows={2} />;
  }
  return (
    <DayCard
      title={t('medicines.detail.recent', {days: RECENT_DAYS})}
      details={
        isWhole && total > 0
          ? [t('medicines.detail.taken', {taken, total})]
          : []
      }
    >
      {error && (
        <Banner tone="neutral" message={t('medicines.detail.incomplete')} />
      )}
      {isWhole && doses.length === 0 && (
        <AppText color="muted" centered>
          {t('medicines.detail.noDoses')}
        </AppText>
      )}
      <DoseList patientId={patient.id} doses={shown} lead="day" />
      {shown.length < doses.length && (
        <Button
          variant="tinted"
          label={t('medicines.detail.showAll', {total: doses.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </DayCard>
  );
};
