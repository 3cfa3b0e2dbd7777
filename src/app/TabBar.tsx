import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import House from 'lucide-react-native/icons/house';
import Pill from 'lucide-react-native/icons/pill';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import type {TabRoutes} from '../shared/navigation/routes';
import {themedStyles} from '../shared/theme/useTheme';
import {AppText} from '../shared/ui/AppText';
import {Icon} from '../shared/ui/Icon';
import {Touchable} from '../shared/ui/Touchable';

const icons = {
  Home: House,
  Medicines: Pill,
  History: CalendarDays,
  Care: HeartHandshake,
};

// VoiceOver has no trait for a single tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike the library's bar, it grows with the phone's text size. */
export const TabBar = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`common.tabs.${name}`);
        const selected = index === state.index;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={selected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon icon={icons[name]} color={color} size={26} />
            <AppText
              color={color}
              maxFontSizeMultiplier={1.3}
              style={[styles.label, selected && styles.selected]}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.field,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4},
  label: {fontSize: 12, lineHeight: 16},
  selected: {fontWeight: '700'},
}));
