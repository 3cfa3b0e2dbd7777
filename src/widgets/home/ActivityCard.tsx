import {recentActivity} from '@dosewren/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {statusOf} from '../../features/doses/doseWording';
import {useDoseWording} from '../../features/doses/useDoseWording';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {useTheme} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';
import {useDoseActions} from '../doses/doseActions';
import {statusLooks} from '../doses/DoseChips';
import type {DoseRowProps} from '../doses/DoseRow';
import {useDoseRowProps} from '../doses/useDoseRowProps';

const ActivityRow = memo(
  ({dose, patientId, isWaiting}: DoseRowProps): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const wording = useDoseWording();
    const actions = useDoseActions();
    const {tones} = useTheme();
    const now = useNow();
    const {icon, tone} = statusLooks[statusOf(dose)];
    const eventTime = dose.takenAt ?? dose.scheduledAt;
    const notes = [
      t('home.activity.event', {
        status: wording.status(dose),
        when: format.dayAndTime(eventTime, dose.timeZone, now),
      }),
      wording.proxy(dose, patientId),
      isWaiting && t('doses.waiting'),
    ].filter(Boolean);

    return (
      <Touchable
        accessibilityHint={t('doses.opensDetails')}
        onPress={() => actions.showDetails(dose)}
        style={styles.event}
      >
        <View style={[styles.disc, {backgroundColor: tones[tone].tint}]}>
          <Icon icon={icon} color={tone} size={20} />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{format.medicine(dose)}</AppText>
          <AppText variant="caption" color="muted">
            {notes.join('\n')}
          </AppText>
        </View>
      </Touchable>
    );
  },
);

type ActivityCardProps = {view: PatientView};

export const ActivityCard = ({
  view,
}: ActivityCardProps): ReactElement | null => {
  const {t} = useTranslation();
  const getRowProps = useDoseRowProps(view);
  const doses = recentActivity(view.doses);
  const title = t('home.activity.title');
  return doses.length === 0 ? null : (
    <Card role="group" aria-label={title} title={title}>
      {doses.map(dose => (
        <ActivityRow key={dose.id} {...getRowProps(dose)} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  event: {flexDirection: 'row', alignItems: 'center', gap: 12},
  disc: {padding: 10, borderRadius: 20},
  texts: {flex: 1},
});
