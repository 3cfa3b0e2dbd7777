import {canUndo} from '@dosewren/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  canRecord,
  isAnswerable,
  isDueSoon,
} from '../../features/doses/answering';
import {useZoneLabel} from '../../features/doses/useDoseWording';
import {listedDoses, todaysCount} from '../../features/home/homeDoses';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DayList} from '../doses/DayList';
import {useDoseRowProps} from '../doses/useDoseRowProps';
import {ActivityCard} from './ActivityCard';
import {AsNeededCard} from './AsNeededCard';
import {useIsFreshlyAnswered} from './useIsFreshlyAnswered';

type TodayListProps = {view: PatientView; above: ReactElement};

export const TodayList = ({view, above}: TodayListProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const zoneLabel = useZoneLabel(view.patient.timeZone);
  const rowPropsOf = useDoseRowProps(view);
  const doses = listedDoses(view, now);
  const isFresh = useIsFreshlyAnswered(doses);
  const count = todaysCount(view);
  const {today} = view;

  return (
    <DayList
      above={above}
      cap={{
        title: t('common.day.today'),
        details: [
          format.date(today, 'weekdayLong'),
          ...(count.total > 0 ? [t('home.count', count)] : []),
          ...(zoneLabel ? [zoneLabel] : []),
        ],
      }}
      doses={doses}
      rowPropsOf={dose => ({
        ...rowPropsOf(dose),
        lead: dose.localDate === today ? 'time' : 'dayAndTime',
        hasButtons:
          canRecord(view) &&
          (isAnswerable(dose, today, now) ||
            (isFresh(dose) && canUndo(dose, now))),
        isUrgent: dose.kind === 'scheduled' && isDueSoon(dose, now),
      })}
      empty={<EmptyState icon={CalendarCheck} title={t('home.nothingToday')} />}
      below={
        <>
          <AsNeededCard view={view} />
          <ActivityCard view={view} />
        </>
      }
    />
  );
};
