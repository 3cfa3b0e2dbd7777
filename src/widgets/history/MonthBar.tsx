import {
  addMonths,
  earlierDate,
  endOfMonth,
  type LocalDate,
} from '@dosewren/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {IconButton} from '../../shared/ui/IconButton';
import {Touchable} from '../../shared/ui/Touchable';
import {MonthSheet, type DayChoice} from './MonthSheet';

export const MonthBar = (choice: DayChoice): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const {day, today} = choice;
  const title = format.date(day, 'month');

  /** A month opens on its latest day. */
  const openMonth = (month: LocalDate): void => {
    setIsChoosing(false);
    choice.onChoose(earlierDate(endOfMonth(month), today));
    AccessibilityInfo.announceForAccessibility(format.date(month, 'month'));
  };

  return (
    <View style={styles.bar}>
      <IconButton
        label={t('history.previousMonth')}
        icon={ChevronLeft}
        repeatable
        onPress={() => openMonth(addMonths(day, -1))}
      />
      <Touchable
        aria-label={`${t('history.chooseMonth')}: ${title}`}
        onPress={() => setIsChoosing(true)}
        style={[styles.bar, styles.title]}
      >
        <AppText variant="heading" centered maxFontSizeMultiplier={1.6}>
          {title}
        </AppText>
        <Icon icon={ChevronDown} color="accent" size={18} />
      </Touchable>
      <IconButton
        label={t('history.nextMonth')}
        icon={ChevronRight}
        repeatable
        disabled={endOfMonth(day) >= today}
        onPress={() => openMonth(addMonths(day, 1))}
      />
      <MonthSheet
        {...choice}
        visible={isChoosing}
        onChoose={openMonth}
        onClose={() => setIsChoosing(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, justifyContent: 'center', gap: 4},
});
