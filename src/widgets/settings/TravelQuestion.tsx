import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {useAccountId} from '../../features/session/useSession';
import type {PatientView} from '../../features/view/patientView';
import {useViewValue} from '../../features/view/usePatientView';
import {nextDosesIn} from '../../features/zones/previewZone';
import {
  useAnswerTravel,
  useUnansweredZone,
} from '../../features/zones/useTravel';
import {AppText} from '../../shared/ui/AppText';
import {Button, type ButtonAction} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Divider} from '../../shared/ui/layout';
import {ZoneChangeSheet} from './ZoneChangeSheet';

type ChoiceProps = ButtonAction & {
  view: PatientView;
  timeZone: string;
  phoneZone: string;
};

const Choice = ({
  view,
  timeZone,
  phoneZone,
  ...button
}: ChoiceProps): ReactElement => {
  const format = useFormat();
  const now = useNow();
  const doses = useMemo(
    () => nextDosesIn(view, timeZone, now),
    [view, timeZone, now],
  );
  return (
    <View role="group" aria-label={button.label} style={styles.choice}>
      <Button {...button} variant="tinted" style={styles.button} />
      {doses.map(dose => (
        <AppText key={dose.id} variant="caption" color="muted">
          <AppText variant="captionStrong">
            {format.dayAndTime(dose.scheduledAt, phoneZone, now)}
          </AppText>
          {` · ${format.medicine(dose)}`}
        </AppText>
      ))}
    </View>
  );
};

/** Asks once for each trip whether doses follow the phone's time or home time. */
export const TravelQuestion = (): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const phoneZone = useUnansweredZone();
  const answer = useAnswerTravel();
  const view = useViewValue(useAccountId(), own => (phoneZone ? own : null));
  const [isSwitching, setIsSwitching] = useState(false);
  if (!phoneZone || !view) {
    return null;
  }

  const homeZone = view.patient.timeZone;
  const zone = format.zone(phoneZone);
  return (
    <Card title={t('settings.travel.title', {zone})}>
      <AppText color="muted">{t('settings.travel.message')}</AppText>
      <Choice
        view={view}
        phoneZone={phoneZone}
        timeZone={phoneZone}
        label={t('settings.travel.switch', {zone})}
        onPress={() => setIsSwitching(true)}
      />
      <Divider />
      <Choice
        view={view}
        phoneZone={phoneZone}
        timeZone={homeZone}
        label={t('settings.travel.keep', {zone: format.zone(homeZone)})}
        onPress={() => answer(phoneZone)}
      />
      {isSwitching && (
        <ZoneChangeSheet
          view={view}
          timeZone={phoneZone}
          onClose={() => setIsSwitching(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({choice: {gap: 4}, button: {marginBottom: 4}});
