import type {FollowedPatient} from '@dosewren/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useZoneLabel} from '../../features/doses/useDoseWording';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {useAccountId} from '../../features/session/useSession';
import {sizes} from '../../shared/theme/theme';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';

/** The bar never scrolls, so font scaling is capped to leave room for the content. */
const MAX_FONT_SCALE = 1.2;

type SelectedPatientBarProps = {
  patient: FollowedPatient;
  /** Called after the selection has returned to the user's own account. */
  onSwitchBack?: () => void;
};

/** Names the patient whose data a screen displays, with a button to switch back. */
export const SelectedPatientBar = ({
  patient: {person, canRecord, timeZone},
  onSwitchBack,
}: SelectedPatientBarProps): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {selectPatient} = useRuntime();
  const accountId = useAccountId();
  const accessLabel = t(canRecord ? 'care.access.record' : 'care.access.read');
  const zoneLabel = useZoneLabel(timeZone);

  const switchBack = (): void => {
    selectPatient(accountId);
    onSwitchBack?.();
  };

  return (
    <View style={styles.bar}>
      <Icon icon={UserRound} color="accent" />
      <View accessible style={styles.texts}>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {person.name}
        </AppText>
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {zoneLabel ? `${accessLabel} · ${zoneLabel}` : accessLabel}
        </AppText>
      </View>
      <Touchable onPress={switchBack} style={styles.button}>
        <AppText
          variant="captionStrong"
          color="accent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t('care.switcher.backToSelf')}
        </AppText>
      </Touchable>
    </View>
  );
};

const useStyles = themedStyles(({colors, tones}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: sizes.gutter,
    marginBottom: sizes.gutter,
    padding: 4,
    paddingLeft: 14,
    borderRadius: sizes.cardRadius,
    backgroundColor: tones.accent.shade,
  },
  texts: {flex: 1, paddingVertical: 3},
  button: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: sizes.radius,
    backgroundColor: colors.card,
  },
}));
