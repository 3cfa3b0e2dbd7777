import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {PatientView} from '../../features/view/patientView';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {PauseBanner} from '../medicines/PauseBanner';
import {ReminderBanner} from '../reminderHealth/ReminderBanner';
import {TravelQuestion} from '../settings/TravelQuestion';
import {Notices} from './Notices';
import {PhoneBehindBanner} from './PhoneBehindBanner';
import {RefillStrip} from './RefillStrip';

type HomeBannersProps = {view: PatientView | null};

/** Each stack ends in an empty view, so it leaves a gap only when it shows something. */
export const HomeBanners = ({view}: HomeBannersProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.banners}>
      <View style={[styles.stack, styles.inset]}>
        <ReminderBanner />
        <Notices />
        {view && <PhoneBehindBanner view={view} />}
        {view && <RefillStrip view={view} />}
        <View />
      </View>
      <View style={styles.stack}>
        {view && <PauseBanner view={view} />}
        {view?.access === 'owner' && <TravelQuestion />}
        <View />
      </View>
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  banners: {backgroundColor: colors.page},
  stack: {gap: 12},
  inset: {paddingHorizontal: sizes.gutter},
}));
