import type {Dose, LocalDate} from '@dosewren/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDoseWording} from '../../features/doses/useDoseWording';
import {useFormat} from '../../features/localisation/useFormat';
import {themedStyles} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {MedicineBadge} from '../../shared/ui/MedicineBadge';
import {Touchable} from '../../shared/ui/Touchable';
import {useIsCramped} from '../../shared/ui/useIsCramped';
import {useDoseActions} from './doseActions';
import {DoseButtons} from './DoseButtons';
import {DoseChips} from './DoseChips';

/** Besides the dose, only plain values: a row renders again only when it looks different. */
export type DoseRowProps = {
  dose: Dose;
  patientId: string;
  today: LocalDate;
  /** Unknown for a deleted medicine, until its label has been read. */
  badge?: number;
  instructions?: string | null;
  isWaiting: boolean;
  /** It was due in a zone that the patient has since left. */
  namesZone: boolean;
  /** What stands at the left. With `day`, the time takes the name's place. */
  lead?: 'time' | 'day' | 'dayAndTime';
  /** By default, the recorder is shown only if it is not the patient. */
  showsRecorder?: boolean;
  hasButtons?: boolean;
  isUrgent?: boolean;
};

export const DoseRow = memo(
  ({
    dose,
    patientId,
    today,
    badge,
    instructions,
    isWaiting,
    namesZone,
    lead = 'time',
    showsRecorder,
    hasButtons,
    isUrgent,
  }: DoseRowProps): ReactElement => {
    const {t} = useTranslation();
    const format = useFormat();
    const wording = useDoseWording();
    const actions = useDoseActions();
    const styles = useStyles();
    const isCramped = useIsCramped();

    const time = format.timeAt(dose.scheduledAt, dose.timeZone);
    const notes = [
      wording.summary(dose, instructions),
      showsRecorder
        ? wording.describeRecord(dose)
        : wording.proxy(dose, patientId),
      namesZone && wording.zone(dose.timeZone),
    ].filter(Boolean);
    const label = [
      wording.name(dose, today),
      wording.status(dose),
      ...notes,
      ...(isWaiting ? [t('doses.waiting')] : []),
    ].join(', ');

    return (
      <View style={styles.row}>
        <Touchable
          aria-label={label}
          accessibilityHint={t('doses.opensDetails')}
          onPress={() => actions.showDetails(dose)}
          style={isCramped ? styles.stacked : styles.inLine}
        >
          <View style={!isCramped && styles.lead}>
            {lead !== 'time' && (
              <AppText variant="captionStrong" centered={!isCramped}>
                {format.relativeDay(dose.localDate, today)}
              </AppText>
            )}
            {lead !== 'day' && (
              <AppText variant="bodyStrong" color="muted">
                {time}
              </AppText>
            )}
          </View>
          <View style={isCramped ? styles.stacked : styles.ruled}>
            <DoseChips dose={dose} isWaiting={isWaiting} />
            <AppText variant="bodyStrong">
              {lead === 'day' ? time : format.medicine(dose)}
            </AppText>
            <AppText variant="caption" color="muted">
              {notes.join('\n')}
            </AppText>
          </View>
          {badge !== undefined && lead !== 'day' && !isCramped && (
            <MedicineBadge name={dose.name} badge={badge} />
          )}
        </Touchable>
        {hasButtons && (
          <DoseButtons dose={dose} today={today} isUrgent={isUrgent} />
        )}
      </View>
    );
  },
);

const useStyles = themedStyles(({colors}) => ({
  row: {gap: 8},
  inLine: {flexDirection: 'row', alignItems: 'center', gap: 10},
  stacked: {gap: 2},
  lead: {minWidth: 70, maxWidth: '34%', alignItems: 'center', marginLeft: -8},
  ruled: {
    flex: 1,
    gap: 2,
    paddingLeft: 14,
    borderLeftWidth: 1,
    borderColor: colors.track,
  },
}));
