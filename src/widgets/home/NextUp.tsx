import type {ReactElement} from 'react';
import {View} from 'react-native';
import {isDueSoon} from '../../features/doses/answering';
import {
  useDoseWording,
  useZoneLabel,
} from '../../features/doses/useDoseWording';
import {describeWait} from '../../features/home/describeWait';
import {nextUp} from '../../features/home/homeDoses';
import {useLocalisation} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import type {PatientView} from '../../features/view/patientView';
import {useAppNavigation} from '../../shared/navigation/routes';
import {sizes} from '../../shared/theme/theme';
import {themedStyles, useTheme} from '../../shared/theme/useTheme';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {GradientFill} from '../../shared/ui/GradientFill';
import {Panel} from '../../shared/ui/layout';
import {MedicineLine} from '../doses/MedicineLine';

// These limits keep a large group from pushing the Today list off the screen.
const DETAILED_DOSE_COUNT = 2;
const MAX_NAMED_DOSES = 8;

type NextUpProps = {view: PatientView};

export const NextUp = ({view}: NextUpProps): ReactElement | null => {
  const localisation = useLocalisation();
  const {t, format} = localisation;
  const {gradients} = useTheme();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const wording = useDoseWording();
  const zoneLabel = useZoneLabel(view.patient.timeZone);
  const now = useNow();
  const doses = nextUp(view, now);
  const [first] = doses;
  if (!first) {
    return null;
  }

  const detailedCount =
    doses.length > DETAILED_DOSE_COUNT + 1 ? DETAILED_DOSE_COUNT : doses.length;
  const otherNames = doses
    .slice(detailedCount, MAX_NAMED_DOSES)
    .map(dose => dose.name);
  if (doses.length > MAX_NAMED_DOSES) {
    otherNames.push(
      t('home.next.more', {number: doses.length - MAX_NAMED_DOSES}),
    );
  }
  const dayAndZone = [
    first.localDate !== view.today &&
      format.relativeDay(first.localDate, view.today),
    zoneLabel,
  ].filter(Boolean);
  const title = t('home.next.title', {
    wait: describeWait(localisation, first, now),
  });
  // The Reminder screen shows only the user's own doses.
  const canReviewGroup =
    otherNames.length > 0 && view.access === 'owner' && isDueSoon(first, now);

  return (
    <View style={styles.card}>
      <GradientFill colors={gradients.header} direction="falling" />
      {/* On the clipping view above, the label would hide the text from TalkBack. */}
      <Panel role="group" aria-label={title}>
        <View style={styles.when}>
          <View style={styles.title}>
            <AppText color="onGradient">{title}</AppText>
            {dayAndZone.length > 0 && (
              <AppText variant="captionStrong" color="onGradient">
                {dayAndZone.join(' · ')}
              </AppText>
            )}
          </View>
          <AppText variant="title" color="onGradient">
            {format.timeAt(first.scheduledAt, first.timeZone)}
          </AppText>
        </View>
        {doses.slice(0, detailedCount).map(dose => {
          const medicine = view.medicines.find(
            ({id}) => id === dose.medicineId,
          );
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
        {otherNames.length > 0 && (
          <AppText color="onGradient">
            {t('home.next.also', {names: format.list(otherNames)})}
          </AppText>
        )}
        {canReviewGroup && (
          <Button
            variant="onGradient"
            label={t('home.next.review', {number: doses.length})}
            onPress={() =>
              navigation.navigate('Reminder', {
                doseIds: doses.map(dose => dose.id),
              })
            }
          />
        )}
      </Panel>
    </View>
  );
};

const useStyles = themedStyles(({gradients}) => ({
  // Opaque, so the text keeps its contrast when a pull moves it off the header.
  card: {
    borderRadius: sizes.radius,
    overflow: 'hidden',
    backgroundColor: gradients.header[0],
  },
  when: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
  },
  title: {flexGrow: 1, flexBasis: '55%'},
}));
