import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useConnection} from '../../features/sync/useSync';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/IconButton';
import {OfflineLabel} from '../../shared/ui/OfflineLabel';
import {AlertsButton} from '../care/AlertsButton';
import {PersonSwitcher} from '../care/PersonSwitcher';

/** The fixed part of Home's header, which identifies the selected patient. */
export const HomeBar = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useConnection() === 'online';

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <AppText
            color="onGradient"
            maxFontSizeMultiplier={1.2}
            role="heading"
            variant="title"
            style={styles.appName}
          >
            {t('common.appName')}
          </AppText>
          {!isOnline && <OfflineLabel />}
        </View>
        <AlertsButton />
        <IconButton
          label={t('home.settings')}
          icon={Settings}
          color="onGradient"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <PersonSwitcher />
    </>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 4,
    columnGap: 8,
  },
  appName: {paddingHorizontal: 4},
});
