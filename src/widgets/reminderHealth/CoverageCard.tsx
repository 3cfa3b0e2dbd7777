import {localDateOf} from '@dosewren/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocalisation} from '../../features/localisation/useFormat';
import type {Coverage} from '../../features/reminders/applyPlan';
import {useAccountId} from '../../features/session/useSession';
import {useViewValue} from '../../features/view/usePatientView';
import {Banner} from '../../shared/ui/Banner';
import {Card} from '../../shared/ui/Card';
import {Row, type RowProps} from '../../shared/ui/Row';
import {useRemedy} from './useRemedy';

type CoverageCardProps = {coverage: Coverage | null};

export const CoverageCard = ({coverage}: CoverageCardProps): ReactElement => {
  const {t} = useTranslation();
  const {format, settings} = useLocalisation();
  const remedy = useRemedy();
  const timeZone = useViewValue(
    useAccountId(),
    view => view?.patient.timeZone ?? settings.timeZone,
  );
  const when = (at: number): string =>
    t('common.dayAndTime', {
      day: format.date(localDateOf(at, timeZone), 'weekdayLong'),
      time: format.timeAt(at, timeZone),
    });

  const describe = (): RowProps => {
    if (coverage?.setUntil) {
      return {
        label: t('reminderCheck.coverage.setUntil'),
        value: when(coverage.setUntil),
        hint: t(
          coverage.uncoveredFrom
            ? 'reminderCheck.coverage.toppedUp'
            : 'reminderCheck.coverage.lastDose',
        ),
      };
    }
    return coverage?.uncoveredFrom
      ? {
          label: t('reminderCheck.coverage.nextDose'),
          value: when(coverage.uncoveredFrom),
          hint: t('reminderCheck.coverage.toppedUp'),
        }
      : {
          label: t('reminderCheck.coverage.none'),
          hint: t('reminderCheck.coverage.noneHint'),
        };
  };

  return (
    <Card title={t('reminderCheck.coverage.title')}>
      <Row icon={CalendarClock} {...describe()} />
      {coverage?.isComplete === false && (
        <Banner
          tone="danger"
          title={t('reminderCheck.problems.notSet.title')}
          message={t('reminderCheck.problems.notSet.advice')}
          onPress={() => remedy('notSet')}
        />
      )}
    </Card>
  );
};
