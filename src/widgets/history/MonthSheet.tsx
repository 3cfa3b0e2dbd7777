import {earlierDate, startOfMonth, type LocalDate} from '@dosewren/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  monthsOfYear,
  yearOf,
  yearsBetween,
} from '../../features/history/calendar';
import {useFormat} from '../../features/localisation/useFormat';
import {Button} from '../../shared/ui/Button';
import {ChoiceChip, ChoiceGroup} from '../../shared/ui/ChoiceChip';
import {Divider} from '../../shared/ui/layout';
import {Sheet} from '../../shared/ui/sheets/Sheet';

export type DayChoice = {
  day: LocalDate;
  /** When the patient's history begins. */
  firstDay: LocalDate;
  today: LocalDate;
  onChoose: (day: LocalDate) => void;
};

const MonthPicker = ({
  day,
  firstDay,
  today,
  onChoose,
}: DayChoice): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(yearOf(day));
  return (
    <>
      <ChoiceGroup label={t('history.year')}>
        {yearsBetween(earlierDate(firstDay, day), today).map(each => (
          <ChoiceChip
            key={each}
            label={String(each)}
            selected={each === year}
            onPress={() => setYear(each)}
          />
        ))}
      </ChoiceGroup>
      <Divider />
      <ChoiceGroup label={t('history.month')}>
        {monthsOfYear(year).map(month => (
          <View key={month} style={styles.month}>
            <ChoiceChip
              label={format.date(month, 'month')}
              title={format.date(month, 'monthName')}
              selected={month === startOfMonth(day)}
              disabled={month > today}
              onPress={() => onChoose(month)}
            />
          </View>
        ))}
      </ChoiceGroup>
      <Button
        variant="tinted"
        label={t('history.goToToday')}
        onPress={() => onChoose(today)}
      />
    </>
  );
};

type MonthSheetProps = DayChoice & {visible: boolean; onClose: () => void};

/** Any month of any year, in two taps. */
export const MonthSheet = ({
  visible,
  onClose,
  ...choice
}: MonthSheetProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Sheet visible={visible} title={t('history.chooseMonth')} onClose={onClose}>
      <MonthPicker {...choice} />
    </Sheet>
  );
};

const styles = StyleSheet.create({month: {flexGrow: 1, minWidth: '31%'}});
