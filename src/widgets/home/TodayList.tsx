import {canUndo, type Instant} from '@dosewren/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  canRecord,
  isAnswerable,
  isDueSoon,
} from '../../features/doses/answering';
import {useZoneLabel} from '../../features/doses/useDoseWording';
import {selectCollapsedDoses} from '../../features/home/collapsedDoses';
import {listHomeDoses, todaysCount} from '../../features/home/homeDoses';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DayList} from '../doses/DayList';
import {useDoseRowProps} from '../doses/useDoseRowProps';
import {ActivityCard} from './ActivityCard';
import {AsNeededCard} from './AsNeededCard';
import {EarlierDosesToggle} from './EarlierDosesToggle';
import {useHomeVisit} from './useHomeVisit';

type TodayListProps = {view: PatientView; above: ReactElement};

export const TodayList = ({view, above}: TodayListProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const zoneLabel = useZoneLabel(view.patient.timeZone);
  const getRowProps = useDoseRowProps(view);
  const doses = listHomeDoses(view, now);
  const visit = useHomeVisit(doses);
  const collapsedDoses = selectCollapsedDoses(doses, visit);
  // Keyed by `startedAt`, so each visit starts collapsed.
  const [expandedVisit, setExpandedVisit] = useState<Instant | null>(null);
  const isExpanded = expandedVisit === visit.startedAt;
  const hiddenDoses = new Set(isExpanded ? [] : collapsedDoses);
  const count = todaysCount(view);
  const {today} = view;
  const spansMidnight = doses.some(dose => dose.localDate !== today);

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
      summary={
        collapsedDoses.length > 0 && (
          <EarlierDosesToggle
            doses={collapsedDoses}
            isExpanded={isExpanded}
            onToggle={() =>
              setExpandedVisit(isExpanded ? null : visit.startedAt)
            }
          />
        )
      }
      doses={doses.filter(dose => !hiddenDoses.has(dose))}
      getRowProps={dose => ({
        ...getRowProps(dose),
        lead: spansMidnight ? 'dayAndTime' : 'time',
        // An answered row keeps its height until the visit ends.
        hasButtons:
          canRecord(view) &&
          (isAnswerable(dose, today, now) ||
            (visit.isAnsweredDuringVisit(dose) && canUndo(dose, now))),
        isUrgent: dose.kind === 'scheduled' && isDueSoon(dose, now),
      })}
      empty={<EmptyState icon={CalendarCheck} title={t('home.nothingToday')} />}
      below={
        <>
          <AsNeededCard view={view} />
          <ActivityCard view={view} />
        </>
      }
      scrollResetKey={visit.startedAt}
    />
  );
};
