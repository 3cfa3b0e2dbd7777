import type {Dose} from '@dosewren/domain';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {statusOf, type DoseStatus} from '../../features/doses/doseWording';
import type {Tone} from '../../shared/theme/theme';
import {Chip} from '../../shared/ui/Chip';

export const statusLooks: Record<DoseStatus, {icon: LucideIcon; tone: Tone}> = {
  pending: {icon: Clock, tone: 'accent'},
  unasked: {icon: CircleQuestionMark, tone: 'accent'},
  taken: {icon: Check, tone: 'success'},
  late: {icon: Check, tone: 'success'},
  skipped: {icon: SkipForward, tone: 'neutral'},
  missed: {icon: TriangleAlert, tone: 'danger'},
};

type DoseChipsProps = {dose: Dose; isWaiting?: boolean};

export const DoseChips = ({dose, isWaiting}: DoseChipsProps): ReactElement => {
  const {t} = useTranslation();
  const status = statusOf(dose);
  return (
    <View style={styles.chips}>
      <Chip label={t(`doses.status.${status}`)} {...statusLooks[status]} />
      {isWaiting && (
        <Chip label={t('doses.waiting')} icon={CloudUpload} tone="neutral" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 4, maxWidth: '100%'},
});
