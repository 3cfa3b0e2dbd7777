import {adherencePercent, tallyOf} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {CoveredHistory} from '../../features/history/useCoveredHistory';
import {useFormat} from '../../features/localisation/useFormat';
import {Meter} from '../../shared/ui/Meter';

type AdherenceMeterProps = {days: number; history: CoveredHistory};

export const AdherenceMeter = ({
  days,
  history: {doses, uncachedDates, error},
}: AdherenceMeterProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const isComplete = uncachedDates.length === 0;
  const percent = isComplete ? adherencePercent(tallyOf(doses)) : null;
  const placeholder = isComplete || error ? '—' : '…';
  return (
    <Meter
      label={t('history.lastDays', {days})}
      value={percent === null ? placeholder : format.percent(percent)}
      fraction={(percent ?? 0) / 100}
    />
  );
};
