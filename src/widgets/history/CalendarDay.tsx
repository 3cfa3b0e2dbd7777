import type {DayAdherence, LocalDate} from '@dosewren/domain';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Contrast from 'lucide-react-native/icons/contrast';
import X from 'lucide-react-native/icons/x';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import type {Tone} from '../../shared/theme/theme';
import {themedStyles, useTheme} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';

/** Seven columns leave room for no larger text. */
export const LARGEST_CALENDAR_TEXT = 1.4;

export const adherenceLooks: Record<
  DayAdherence,
  {icon: LucideIcon; color: Tone}
> = {
  all: {icon: Check, color: 'success'},
  partial: {icon: Contrast, color: 'warning'},
  none: {icon: X, color: 'danger'},
};

type CalendarDayProps = {
  date: LocalDate;
  today: LocalDate;
  adherence: DayAdherence | null | undefined;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
};

export const CalendarDay = memo(
  ({
    date,
    today,
    adherence,
    isSelected,
    onSelect,
  }: CalendarDayProps): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const {tones} = useTheme();
    const styles = useStyles();
    const look = adherence && adherenceLooks[adherence];
    const label = [
      format.date(date, 'weekdayLong'),
      date === today && t('common.day.today'),
      adherence && t(`history.adherence.${adherence}`),
    ].filter(Boolean);

    return (
      <Touchable
        role="radio"
        aria-label={label.join(', ')}
        aria-checked={isSelected}
        disabled={date > today}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        <View
          style={[
            styles.day,
            look && {backgroundColor: tones[look.color].tint},
            isSelected && styles.selected,
          ]}
        >
          <AppText
            variant="bodyStrong"
            color={date === today ? 'accent' : 'ink'}
            maxFontSizeMultiplier={LARGEST_CALENDAR_TEXT}
            style={date === today && styles.today}
          >
            {Number(date.slice(-2))}
          </AppText>
          {look && <Icon {...look} size={14} />}
        </View>
      </Touchable>
    );
  },
);

const useStyles = themedStyles(({tones}) => ({
  cell: {flex: 1, minWidth: 0},
  day: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 48,
    margin: 2,
    paddingVertical: 3,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: {borderColor: tones.accent.fill},
  today: {fontWeight: '700'},
}));
