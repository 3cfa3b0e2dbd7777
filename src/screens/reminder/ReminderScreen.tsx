import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useAccountId} from '../../features/session/useSession';
import {usePatientView} from '../../features/view/usePatientView';
import type {AppScreenProps} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {themedStyles, useTheme} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {GradientFill} from '../../shared/ui/GradientFill';
import {IconButton} from '../../shared/ui/IconButton';
import {NotLoaded} from '../../widgets/common/NotLoaded';
import {DoseFlow} from '../../widgets/doses/DoseFlow';
import {ReminderBody} from '../../widgets/reminder/ReminderBody';

/** Always about the user's own doses, whoever Home is showing. */
export const ReminderScreen = ({
  navigation,
  route,
}: AppScreenProps<'Reminder'>): ReactElement => {
  const {t} = useTranslation();
  const {gradients} = useTheme();
  const styles = useStyles();
  const accountId = useAccountId();
  const {view, error} = usePatientView(accountId);
  const {doseIds} = route.params;
  const closeScreen = (): void => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <SafeAreaView style={styles.screen}>
      <GradientFill colors={gradients.hero} direction="rising" />
      <View style={styles.bar}>
        <AppText
          role="heading"
          variant="title"
          color="onGradient"
          centered
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {t('common.appName')}
        </AppText>
        <IconButton
          label={t('common.close')}
          icon={X}
          color="onGradient"
          onPress={closeScreen}
        />
      </View>
      <DoseFlow
        key={doseIds.join()}
        patientId={accountId}
        // A group's screen stays open, and a toast would cover its buttons.
        showsSingleDoseToasts={doseIds.length === 1}
      >
        {view ? (
          <ReminderBody view={view} doseIds={doseIds} onLeave={closeScreen} />
        ) : (
          <NotLoaded error={error} />
        )}
      </DoseFlow>
    </SafeAreaView>
  );
};

const useStyles = themedStyles(({gradients}) => ({
  screen: {flex: 1, backgroundColor: gradients.hero[0]},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: sizes.gutter,
    paddingVertical: 8,
  },
  name: {flex: 1, marginLeft: sizes.target},
}));
