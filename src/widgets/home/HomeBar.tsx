import type {FollowedPatient} from '@dosewren/domain';
import Settings from 'lucide-react-native/icons/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useConnection} from '../../features/sync/useSync';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/IconButton';
import {Panel} from '../../shared/ui/layout';
import {OfflineLabel} from '../../shared/ui/OfflineLabel';
import {AlertsButton} from '../care/AlertsButton';
import {PersonSwitcher} from '../care/PersonSwitcher';

const textProps = {color: 'onGradient', maxFontSizeMultiplier: 1.2} as const;

type PatientTitleProps = {patient: FollowedPatient};

const PatientTitle = ({patient}: PatientTitleProps): ReactElement => {
  const {t} = useTranslation();
  return (
    <Panel style={styles.patientTitle}>
      <AppText
        {...textProps}
        role="heading"
        variant="bodyStrong"
        numberOfLines={1}
      >
        {patient.person.name}
      </AppText>
      <AppText {...textProps} variant="caption">
        {t(patient.canRecord ? 'care.access.record' : 'care.access.read')}
      </AppText>
    </Panel>
  );
};

/** The fixed part of Home's header, which identifies the selected patient. */
export const HomeBar = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {followed} = useSelectedPatient();
  const isOnline = useConnection() === 'online';

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.titles}>
          {followed ? (
            <PatientTitle patient={followed} />
          ) : (
            <AppText
              {...textProps}
              role="heading"
              variant="title"
              style={styles.appName}
            >
              {t('common.appName')}
            </AppText>
          )}
          {!isOnline && <OfflineLabel />}
        </View>
        <AlertsButton color="onGradient" />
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
  },
  appName: {paddingHorizontal: 4},
  patientTitle: {gap: 0, maxWidth: '100%', paddingVertical: 3.5},
});
