import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {usePatientView} from '../../features/view/usePatientView';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {sizes} from '../../shared/theme/theme';
import {themedStyles, useTheme} from '../../shared/theme/useTheme';
import {GradientFill} from '../../shared/ui/GradientFill';
import {useRefreshControl} from '../../shared/ui/useRefreshControl';
import {NotLoaded} from '../../widgets/common/NotLoaded';
import {DoseFlow} from '../../widgets/doses/DoseFlow';
import {ActivityCard} from '../../widgets/home/ActivityCard';
import {HomeBanners} from '../../widgets/home/HomeBanners';
import {HomeBar} from '../../widgets/home/HomeBar';
import {HomeHero} from '../../widgets/home/HomeHero';
import {NextUp} from '../../widgets/home/NextUp';
import {NoMedicines} from '../../widgets/home/NoMedicines';
import {TodayList} from '../../widgets/home/TodayList';

/** How far the gradient runs on behind the page, for a pull to uncover. */
const PULL_ROOM = 100;
const USUAL_HERO_HEIGHT = 144;

export const HomeScreen = (): ReactElement => {
  const {gradients} = useTheme();
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const {patientId} = useSelectedPatient();
  const {view, error} = usePatientView(patientId);
  const refreshControl = useRefreshControl(useRuntime().refresh);
  const [heroHeight, setHeroHeight] = useState(USUAL_HERO_HEIGHT);

  const above = (
    <View>
      <HomeHero onHeight={setHeroHeight}>
        {view && <NextUp view={view} />}
      </HomeHero>
      <HomeBanners view={view} />
    </View>
  );

  return (
    <View style={[styles.screen, {paddingLeft: left, paddingRight: right}]}>
      <View style={{paddingTop: top}}>
        <View style={[styles.backdrop, {bottom: -heroHeight - PULL_ROOM}]}>
          <GradientFill colors={gradients.header} direction="falling" />
        </View>
        <HomeBar />
      </View>
      <DoseFlow key={patientId} patientId={patientId}>
        {view && view.medicines.length > 0 ? (
          <TodayList view={view} above={above} />
        ) : (
          <ScrollView refreshControl={refreshControl}>
            {above}
            <View style={styles.page}>
              {view ? <NoMedicines view={view} /> : <NotLoaded error={error} />}
              {view && <ActivityCard view={view} />}
            </View>
          </ScrollView>
        )}
      </DoseFlow>
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
  backdrop: {position: 'absolute', top: 0, left: 0, right: 0},
  page: {
    gap: sizes.cardGap,
    paddingBottom: sizes.cardGap,
    backgroundColor: colors.page,
  },
}));
