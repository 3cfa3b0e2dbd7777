import {adherencePercent, tallyOf} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import type {HistoryResult} from '../../features/view/useHistory';
import {Meter} from '../../shared/ui/Meter';

type AdherenceMeterProps = {days: number; history: HistoryResult};

export const AdherenceMeter = ({
  days,
  history: {doses, isLoading},
}: AdherenceMeterProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const percent = isLoading ? null : adherencePercent(tallyOf(doses));
  const blank = isLoading ? '…' : '—';
  return (
    <Meter
      label={t('history.lastDays', {days})}
      value={percent === null ? blank : format.percent(percent)}
      fraction={(percent ?? 0) / 100}
    />
  );
};
