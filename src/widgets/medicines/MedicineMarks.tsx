import {hasEnded, isCurrent, isPaused} from '@dosewren/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {getSupply} from '../../features/medicines/supply';
import {Chip} from '../../shared/ui/Chip';
import {toneIcons} from '../../shared/ui/toneIcons';
import type {MedicineProps} from './medicineProps';

type MedicineMarksProps = MedicineProps & {
  /** Leaves out a pause and an empty stock, which banners above already tell. */
  underBanners?: boolean;
};

export const MedicineMarks = ({
  view,
  medicine,
  underBanners,
}: MedicineMarksProps): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const {today} = view;
  const {startDate, endDate, pause} = medicine;
  const {level} = getSupply(view, medicine);

  const marks: ComponentProps<typeof Chip>[] = [];
  if (isPaused(medicine, today) && !underBanners) {
    const label = pause?.resumesOn
      ? t('medicines.marks.pausedUntil', {
          date: format.date(pause.resumesOn, 'short'),
        })
      : t('medicines.marks.paused');
    marks.push({label, icon: CirclePause, tone: 'accent'});
  }
  if (endDate && hasEnded(medicine, today)) {
    const label = t('medicines.marks.ended', {date: format.date(endDate)});
    marks.push({label, icon: CalendarCheck, tone: 'neutral'});
  }
  if (startDate > today && isCurrent(medicine, today)) {
    const label = t('medicines.marks.starts', {date: format.date(startDate)});
    marks.push({label, icon: CalendarClock, tone: 'neutral'});
  }
  if (level === 'low') {
    marks.push({
      label: t('medicines.stock.low'),
      icon: toneIcons.warning,
      tone: 'warning',
    });
  }
  if (level === 'out' && !underBanners) {
    marks.push({
      label: t('medicines.stock.out'),
      icon: toneIcons.danger,
      tone: 'danger',
    });
  }
  if (view.waitingMedicineIds.has(medicine.id)) {
    marks.push({
      label: t('medicines.marks.waiting'),
      icon: CloudUpload,
      tone: 'neutral',
    });
  }

  return marks.length === 0 ? null : (
    <View style={styles.marks}>
      {marks.map(mark => (
        <Chip key={mark.label} {...mark} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  marks: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingVertical: 2},
});
