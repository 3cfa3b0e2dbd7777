import {
  earlierDate,
  endOfMonth,
  localDateOf,
  startOfMonth,
  type LocalDate,
  type MedicineLabel,
} from '@dosewren/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {canRecord} from '../../features/doses/answering';
import {useZoneLabel} from '../../features/doses/useDoseWording';
import {lastDays} from '../../features/history/calendar';
import {useCoveredHistory} from '../../features/history/useCoveredHistory';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsOnline, useRefresh} from '../../features/sync/useSync';
import type {PatientView} from '../../features/view/patientView';
import {sizes} from '../../shared/theme/theme';
import {Banner} from '../../shared/ui/Banner';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Columns, Gutter} from '../../shared/ui/layout';
import {Skeleton} from '../../shared/ui/Skeleton';
import {DayList} from '../doses/DayList';
import {useDoseRowProps} from '../doses/useDoseRowProps';
import {AdherenceMeter} from './AdherenceMeter';
import {MonthCalendar} from './MonthCalendar';

const IncompleteBanner = (): ReactElement => {
  const {t} = useTranslation();
  const {refresh, isRefreshing} = useRefresh();
  const retry = {
    label: t('common.retry'),
    onPress: refresh,
    busy: isRefreshing,
  };
  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      message={t('history.incomplete')}
      action={useIsOnline() ? retry : undefined}
    />
  );
};

type HistoryPageProps = {
  view: PatientView;
  medicines: readonly MedicineLabel[];
  /** Narrows the percentages and the calendar as well as the list. */
  medicineId: string | undefined;
  filter: ReactNode;
};

export const HistoryPage = ({
  view,
  medicines,
  medicineId,
  filter,
}: HistoryPageProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {patient, today} = view;
  const zoneLabel = useZoneLabel(patient.timeZone);
  const getRowProps = useDoseRowProps(view, medicines);
  const [selectedDay, setSelectedDay] = useState<LocalDate | null>(null);
  const day = earlierDate(selectedDay ?? today, today);

  const last7 = useCoveredHistory(patient.id, {
    ...lastDays(7, today),
    medicineId,
  });
  const last30 = useCoveredHistory(patient.id, {
    ...lastDays(30, today),
    medicineId,
  });
  const month = useCoveredHistory(patient.id, {
    from: startOfMonth(day),
    to: earlierDate(endOfMonth(day), today),
    medicineId,
  });
  const calendarDoses = month.doses.filter(
    dose => !month.uncachedDates.includes(dose.localDate),
  );
  const isDayCached = !month.uncachedDates.includes(day);
  const isDayLoading = !isDayCached && !month.error;

  return (
    <DayList
      above={
        <View style={styles.above}>
          <Gutter>
            {(month.error ?? last30.error) && <IncompleteBanner />}
            <Columns>
              <AdherenceMeter days={7} history={last7} />
              <AdherenceMeter days={30} history={last30} />
            </Columns>
          </Gutter>
          <MonthCalendar
            doses={calendarDoses}
            day={day}
            firstDay={localDateOf(patient.createdAt, patient.timeZone)}
            today={today}
            onChoose={setSelectedDay}
          />
        </View>
      }
      cap={{
        title: format.relativeDay(day, today),
        details: zoneLabel ? [zoneLabel] : [],
        action: filter,
      }}
      doses={
        isDayLoading ? [] : month.doses.filter(dose => dose.localDate === day)
      }
      getRowProps={dose => ({
        ...getRowProps(dose),
        showsRecorder: true,
        hasButtons: canRecord(view) && dose.state === 'missed',
      })}
      empty={
        isDayLoading ? (
          <Skeleton rows={2} />
        ) : (
          <EmptyState
            tone="neutral"
            icon={isDayCached ? CalendarDays : CloudOff}
            title={t(isDayCached ? 'history.noDoses' : 'history.notSaved')}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  above: {gap: 12, paddingBottom: sizes.cardGap},
});
