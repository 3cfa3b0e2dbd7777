import {summariseSchedule} from '@dosewren/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {useScheduleWording} from '../../features/medicines/useScheduleWording';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {MedicineBadge} from '../../shared/ui/MedicineBadge';
import {Touchable} from '../../shared/ui/Touchable';
import {MedicineMarks} from './MedicineMarks';
import type {MedicineProps} from './medicineProps';
import {SupplyMeters} from './SupplyMeters';

/** The rows make one card, so the first and last carry its corners. */
type MedicineRowProps = MedicineProps & {isFirst: boolean; isLast: boolean};

export const MedicineRow = memo(
  ({view, medicine, isFirst, isLast}: MedicineRowProps): ReactElement => {
    const styles = useStyles();
    const format = useFormat();
    const wording = useScheduleWording();
    const navigation = useAppNavigation();
    return (
      <View
        style={[styles.ground, isFirst && styles.first, isLast && styles.last]}
      >
        <Touchable
          style={styles.row}
          onPress={() =>
            navigation.navigate('MedicineDetail', {
              patientId: view.patient.id,
              medicineId: medicine.id,
            })
          }
        >
          <View style={styles.head}>
            <MedicineBadge
              name={medicine.name}
              badge={medicine.badge}
              size={sizes.target}
            />
            <View style={styles.texts}>
              <AppText variant="bodyStrong">
                {format.medicine(medicine)}
              </AppText>
              <AppText variant="caption" color="muted">
                {summariseSchedule(medicine, wording)}
              </AppText>
              <MedicineMarks view={view} medicine={medicine} />
            </View>
            <Icon icon={ChevronRight} />
          </View>
          <SupplyMeters view={view} medicine={medicine} />
        </Touchable>
      </View>
    );
  },
);

const useStyles = themedStyles(({colors}) => ({
  ground: {backgroundColor: colors.card},
  first: {
    paddingTop: 8,
    borderTopLeftRadius: sizes.cardRadius,
    borderTopRightRadius: sizes.cardRadius,
  },
  last: {
    paddingBottom: 8,
    borderBottomLeftRadius: sizes.cardRadius,
    borderBottomRightRadius: sizes.cardRadius,
  },
  row: {gap: 8, padding: sizes.gutter},
  head: {flexDirection: 'row', alignItems: 'center', gap: 10},
  texts: {flex: 1, gap: 1},
}));
