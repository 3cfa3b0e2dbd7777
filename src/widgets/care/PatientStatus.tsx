import type {FollowedPatient} from '@dosewren/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {themedStyles} from '../../shared/theme/useTheme';
import {Chip} from '../../shared/ui/Chip';

type PatientStatusProps = {patient: FollowedPatient};

/** Today's progress bar, and a chip for each condition that needs attention. */
export const PatientStatus = ({
  patient: {today, lowMedicines, pausedMedicines, notificationsEnabled},
}: PatientStatusProps): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <>
      {today.total > 0 && (
        <View aria-hidden style={styles.progressBar}>
          <View style={[styles.taken, {flexGrow: today.taken}]} />
          <View style={[styles.missed, {flexGrow: today.missed}]} />
          <View style={{flexGrow: today.total - today.taken - today.missed}} />
        </View>
      )}
      <View style={styles.chips}>
        {today.missed > 0 && (
          <Chip
            tone="danger"
            icon={TriangleAlert}
            label={t('care.patients.missed', {count: today.missed})}
            style={styles.chip}
          />
        )}
        {lowMedicines > 0 && (
          <Chip
            tone="warning"
            icon={PillBottle}
            label={t('care.patients.low', {count: lowMedicines})}
            style={styles.chip}
          />
        )}
        {!notificationsEnabled && (
          <Chip
            tone="warning"
            icon={BellOff}
            label={t('care.patients.notificationsOff')}
            style={styles.chip}
          />
        )}
        {pausedMedicines > 0 && (
          <Chip
            tone="neutral"
            icon={CirclePause}
            label={t('care.patients.paused', {count: pausedMedicines})}
            style={styles.chip}
          />
        )}
      </View>
    </>
  );
};

const useStyles = themedStyles(({colors, tones}) => ({
  progressBar: {
    flexDirection: 'row',
    height: 8,
    marginTop: 12,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  taken: {backgroundColor: tones.success.fill},
  missed: {backgroundColor: tones.danger.fill},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginTop: 4},
  chip: {marginTop: 6},
}));
