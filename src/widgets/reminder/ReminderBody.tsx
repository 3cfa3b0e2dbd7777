import {startOfMinute, type Dose} from '@dosewren/domain';
import {useEffect, useEffectEvent, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {isAnswerable} from '../../features/doses/answering';
import {useZoneLabel} from '../../features/doses/useDoseWording';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {sizes} from '../../shared/theme/theme';
import {AppText} from '../../shared/ui/AppText';
import {Banner} from '../../shared/ui/Banner';
import {useGuardedStyle} from '../doses/tapGuard';
import {ReminderActions} from './ReminderActions';
import {ReminderDose} from './ReminderDose';

/**
 * Calls back when a tap on this screen has had its moment. An answer from
 * another phone does not, since the user must get to read of it.
 */
const useAfterTap = (isGuarded: boolean, callback: () => void): void => {
  const wasGuarded = useRef(false);
  const afterTap = useEffectEvent(callback);
  useEffect(() => {
    if (wasGuarded.current && !isGuarded) {
      afterTap();
    }
    wasGuarded.current = isGuarded;
  }, [isGuarded]);
};

const minuteOf = (dose: Dose): number => startOfMinute(dose.scheduledAt);

type ReminderBodyProps = {
  view: PatientView;
  doseIds: string[];
  onLeave: () => void;
};

export const ReminderBody = ({
  view,
  doseIds,
  onLeave,
}: ReminderBodyProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const zoneLabel = useZoneLabel(view.patient.timeZone);
  const guarded = useGuardedStyle();
  const doses = view.doses.filter(({id}) => doseIds.includes(id));
  const openDoses = doses.filter(dose => isAnswerable(dose, view.today, now));
  const removedCount = doseIds.length - doses.length;
  const [first] = doses;
  useAfterTap(guarded !== undefined, () => openDoses.length === 0 && onLeave());

  const dayAndZone = [
    first &&
      first.localDate !== view.today &&
      format.relativeDay(first.localDate, view.today),
    zoneLabel,
  ].filter(Boolean);

  return (
    <ScrollView contentContainerStyle={[styles.content, guarded]}>
      <View style={styles.doses}>
        {first && (
          <>
            <AppText
              variant="display"
              color="onGradient"
              centered
              maxFontSizeMultiplier={1.4}
            >
              {format.timeAt(first.scheduledAt, first.timeZone)}
            </AppText>
            {dayAndZone.length > 0 && (
              <AppText variant="title" color="onGradient" centered>
                {dayAndZone.join(' · ')}
              </AppText>
            )}
            {doses.map(dose => (
              <ReminderDose
                key={dose.id}
                view={view}
                dose={dose}
                inGroup={doses.length > 1}
                namesTime={minuteOf(dose) !== minuteOf(first)}
              />
            ))}
          </>
        )}
        {removedCount > 0 && (
          <Banner
            tone="neutral"
            message={t('home.reminder.gone', {count: removedCount})}
          />
        )}
      </View>
      <ReminderActions
        doses={openDoses}
        total={doses.length}
        onLeave={onLeave}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: sizes.gutter,
    paddingBottom: 24,
  },
  doses: {flexGrow: 1, justifyContent: 'center', gap: 12, paddingVertical: 12},
});
