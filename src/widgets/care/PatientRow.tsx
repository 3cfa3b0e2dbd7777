import {STALE_SYNC_AGE_MS, type FollowedPatient} from '@dosewren/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOpenHome} from '../../features/care/useOpenHome';
import {useZoneLabel} from '../../features/doses/useDoseWording';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Divider} from '../../shared/ui/layout';
import {Touchable} from '../../shared/ui/Touchable';
import {EndLinkButton} from './EndLinkButton';
import {PatientStatus} from './PatientStatus';
import {PersonHeader} from './PersonHeader';

type LastSyncProps = {patient: FollowedPatient};

/** Distinguishes a missed dose from a phone that has not synced. */
const LastSync = ({
  patient: {lastSyncedAt, phoneIsBehind, timeZone, today},
}: LastSyncProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const zoneLabel = useZoneLabel(timeZone);

  if (lastSyncedAt === null) {
    return (
      <AppText variant="caption" color="warning">
        {t('care.patients.neverSynced')}
      </AppText>
    );
  }
  const time = format.dayAndTime(lastSyncedAt, timeZone, now);
  const mayHaveUnsyncedDoses =
    now - lastSyncedAt > STALE_SYNC_AGE_MS ||
    (today.missed > 0 && phoneIsBehind);
  return (
    <AppText
      variant="caption"
      color={mayHaveUnsyncedDoses ? 'warning' : 'muted'}
    >
      {t('care.patients.lastSynced', {
        when: zoneLabel ? `${time} (${zoneLabel})` : time,
      })}
      {mayHaveUnsyncedDoses && `\n${t('care.patients.unsyncedDoses')}`}
    </AppText>
  );
};

type PatientRowProps = {patient: FollowedPatient; isStale: boolean};

export const PatientRow = ({
  patient,
  isStale,
}: PatientRowProps): ReactElement => {
  const {t} = useTranslation();
  const openHome = useOpenHome();
  const {person, today} = patient;
  // Stale counts may be from an earlier date, so they are not labelled "today".
  const summary =
    today.total === 0
      ? t(
          isStale
            ? 'care.patients.noDosesCached'
            : 'care.patients.noDosesToday',
        )
      : t(
          isStale ? 'care.patients.takenCached' : 'care.patients.takenToday',
          today,
        );

  return (
    <View role="group" aria-label={person.name}>
      <Touchable
        accessibilityHint={t('care.patients.opensHome')}
        onPress={() => openHome(person.id)}
      >
        <PersonHeader
          name={person.name}
          caption={summary}
          trailing={<Icon icon={ChevronRight} />}
        />
        <PatientStatus patient={patient} />
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.lastSync}>
          <LastSync patient={patient} />
        </View>
        <EndLinkButton link={patient} personRole="patient" />
      </View>
      <Divider />
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  lastSync: {flexGrow: 1, flexBasis: '65%', paddingVertical: 10},
});
