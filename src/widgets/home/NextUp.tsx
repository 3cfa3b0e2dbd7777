import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  useDoseWording,
  useZoneLabel,
} from '../../features/doses/useDoseWording';
import {describeWait} from '../../features/home/describeWait';
import {nextUp} from '../../features/home/homeDoses';
import {useLocalisation} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {AppText} from '../../shared/ui/AppText';
import {Panel} from '../../shared/ui/layout';
import {MedicineLine} from '../doses/MedicineLine';

// A long morning round must not push the list, which has it all, off the screen.
const SHOWN_IN_FULL = 2;
const MOST_NAMED = 8;

type NextUpProps = {view: PatientView};

export const NextUp = ({view}: NextUpProps): ReactElement | null => {
  const localisation = useLocalisation();
  const {t, format} = localisation;
  const wording = useDoseWording();
  const zoneLabel = useZoneLabel(view.patient.timeZone);
  const now = useNow();
  const doses = nextUp(view, now);
  const [first] = doses;
  if (!first) {
    return null;
  }

  const inFull =
    doses.length > SHOWN_IN_FULL + 1 ? SHOWN_IN_FULL : doses.length;
  const others = doses.slice(inFull, MOST_NAMED).map(dose => dose.name);
  if (doses.length > MOST_NAMED) {
    others.push(t('home.next.more', {number: doses.length - MOST_NAMED}));
  }
  const where = [
    first.localDate !== view.today &&
      format.relativeDay(first.localDate, view.today),
    zoneLabel,
  ].filter(Boolean);
  const title = t('home.next.title', {
    wait: describeWait(localisation, first, now),
  });

  return (
    <Panel role="group" aria-label={title}>
      <View style={styles.when}>
        <View style={styles.title}>
          <AppText color="onGradient">{title}</AppText>
          {where.length > 0 && (
            <AppText variant="captionStrong" color="onGradient">
              {where.join(' | ')}
            </AppText>
          )}
        </View>
        <AppText variant="title" color="onGradient">
          {format.timeAt(first.scheduledAt, first.timeZone)}
        </AppText>
      </View>
      {doses.slice(0, inFull).map(dose => {
        const medicine = view.medicines.find(({id}) => id === dose.medicineId);
        return (
          <MedicineLine
            key={dose.id}
            label={dose}
            badge={medicine?.badge}
            note={wording.summary(dose, medicine?.instructions)}
            onGradient
          />
        );
      })}
      {others.length > 0 && (
        <AppText color="onGradient">
          {t('home.next.also', {names: format.list(others)})}
        </AppText>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  when: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  title: {flexGrow: 1, flexBasis: '55%'},
});
