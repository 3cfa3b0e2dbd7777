import {describeAlert, type Alert, type AlertKind} from '@dosewren/domain';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCanViewPatient} from '../../features/care/useCanViewPatient';
import {useOpenHome} from '../../features/care/useOpenHome';
import {useLocalisation} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {useAccountId} from '../../features/session/useSession';
import {useAppNavigation} from '../../shared/navigation/routes';
import type {Tone} from '../../shared/theme/theme';
import {useTheme} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Chip} from '../../shared/ui/Chip';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';
import {useIsCramped} from '../../shared/ui/useIsCramped';

type AlertAppearance = {icon: LucideIcon; tone: Tone};

const appearanceByKind: Record<AlertKind, AlertAppearance> = {
  missedDoses: {icon: TriangleAlert, tone: 'danger'},
  refillDue: {icon: PillBottle, tone: 'warning'},
  pauseEnded: {icon: CirclePlay, tone: 'accent'},
  caretakerLinked: {icon: UserRoundPlus, tone: 'accent'},
  caretakerLeft: {icon: UserRoundMinus, tone: 'neutral'},
  accessEnded: {icon: UserRoundMinus, tone: 'neutral'},
};
const resolvedAppearance: AlertAppearance = {icon: Check, tone: 'success'};

type AlertRowProps = {alert: Alert};

export const AlertRow = ({alert}: AlertRowProps): ReactElement => {
  const {t} = useTranslation();
  const {format, settings} = useLocalisation();
  const {tones} = useTheme();
  const navigation = useAppNavigation();
  const openHome = useOpenHome();
  const canViewPatient = useCanViewPatient();
  const isCramped = useIsCramped();
  const now = useNow();
  const {title, summary, medicineLines} = describeAlert(
    alert,
    {id: useAccountId(), timeZone: settings.timeZone},
    {t, time: format.time, date: date => format.date(date, 'weekdayShort')},
  );
  const isResolved = alert.kind === 'missedDoses' && alert.isResolved;
  const {icon, tone} = isResolved
    ? resolvedAppearance
    : appearanceByKind[alert.kind];

  const openSubject = (): void => {
    if (alert.patientId !== null && canViewPatient(alert.patientId)) {
      openHome(alert.patientId);
    } else {
      navigation.navigate('Tabs', {screen: 'Care'}, {pop: true});
    }
  };

  return (
    <Touchable
      accessibilityHint={t(
        alert.patientId === null ? 'alerts.opensCare' : 'alerts.opensHome',
      )}
      onPress={openSubject}
      style={styles.row}
    >
      {!isCramped && (
        <View style={[styles.iconTile, {backgroundColor: tones[tone].tint}]}>
          <Icon icon={icon} color={tone} />
        </View>
      )}
      <View style={styles.texts}>
        {isResolved && (
          <Chip {...resolvedAppearance} label={t('alerts.resolved')} />
        )}
        <AppText variant="bodyStrong">{title}</AppText>
        {medicineLines.length > 0 && (
          <AppText variant="caption">{medicineLines.join('\n')}</AppText>
        )}
        <AppText variant="caption">{summary}</AppText>
        <AppText variant="caption" color="muted">
          {format.dayAndTime(alert.updatedAt, settings.timeZone, now)}
        </AppText>
      </View>
      <View style={styles.chevron}>
        <Icon icon={ChevronRight} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingVertical: 14,
  },
  iconTile: {padding: 10, borderRadius: 16},
  texts: {flex: 1, gap: 2},
  chevron: {alignSelf: 'center'},
});
