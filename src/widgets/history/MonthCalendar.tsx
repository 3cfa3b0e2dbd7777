import {
  allWeekdays,
  startOfMonth,
  type Dose,
  type LocalDate,
} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {adherenceByDay, weeksOf} from '../../features/history/calendar';
import {useLocalisation} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {
  adherenceLooks,
  CalendarDay,
  LARGEST_CALENDAR_TEXT,
} from './CalendarDay';
import {MonthBar} from './MonthBar';
import type {DayChoice} from './MonthSheet';

const legend = ['all', 'partial', 'none'] as const;

type MonthCalendarProps = DayChoice & {doses: readonly Dose[]};

export const MonthCalendar = ({
  doses,
  ...choice
}: MonthCalendarProps): ReactElement => {
  const {t, format, settings} = useLocalisation();
  const month = startOfMonth(choice.day);
  const adherence = adherenceByDay(doses);

  const renderCell = (date: LocalDate | null, column: number): ReactElement =>
    date === null ? (
      <View key={column} style={styles.column} />
    ) : (
      <CalendarDay
        key={column}
        date={date}
        today={choice.today}
        adherence={adherence.get(date)}
        isSelected={date === choice.day}
        onSelect={choice.onChoose}
      />
    );

  return (
    <Card style={styles.card}>
      <MonthBar {...choice} />
      <View aria-hidden style={styles.week}>
        {allWeekdays.map(column => (
          <AppText
            key={column}
            variant="caption"
            color="muted"
            centered
            maxFontSizeMultiplier={LARGEST_CALENDAR_TEXT}
            style={styles.column}
          >
            {format.weekday((settings.firstWeekday + column) % 7)}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label={format.date(month, 'month')}>
        {weeksOf(month, settings.firstWeekday).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map(renderCell)}
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {legend.map(kind => (
          <View key={kind} style={styles.key}>
            <Icon {...adherenceLooks[kind]} size={14} />
            <AppText variant="caption" color="muted">
              {t(`history.adherence.${kind}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: 2, paddingHorizontal: 6, paddingTop: 6, paddingBottom: 12},
  week: {flexDirection: 'row'},
  column: {flex: 1},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 14,
    marginTop: 4,
  },
  key: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
