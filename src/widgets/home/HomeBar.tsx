import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useConnection} from '../../features/sync/useSync';
import {useViewValue} from '../../features/view/usePatientView';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/IconButton';
import {Panel} from '../../shared/ui/layout';
import {OfflineLabel} from '../../shared/ui/OfflineLabel';

/** The part of Home's header that never scrolls away. It says whose Home this is. */
export const HomeBar = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {patientId, isSelf, followed} = useSelectedPatient();
  const name = useViewValue(patientId, view => view?.patient.displayName);
  const isOnline = useConnection() === 'online';
  const text = {color: 'onGradient', maxFontSizeMultiplier: 1.2} as const;

  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        {isSelf ? (
          <AppText {...text} role="heading" variant="title" style={styles.name}>
            {t('common.appName')}
          </AppText>
        ) : (
          <Panel style={styles.person}>
            <AppText {...text} role="heading" variant="heading">
              {name ?? followed?.person.name}
            </AppText>
            {followed?.canRecord === false && (
              <AppText {...text} variant="caption">
                {t('home.readOnly')}
              </AppText>
            )}
          </Panel>
        )}
        {!isOnline && <OfflineLabel />}
      </View>
      <IconButton
        label={t('home.settings')}
        icon={Settings}
        color="onGradient"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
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
  },
  name: {paddingHorizontal: 4},
  person: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 0,
    maxWidth: '100%',
    paddingVertical: 12,
  },
});
