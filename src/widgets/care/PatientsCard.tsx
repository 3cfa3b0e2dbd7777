import type {FollowedPatient} from '@dosewren/domain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/IconDisc';
import {PatientRow} from './PatientRow';
import {RedeemInviteForm} from './RedeemInviteForm';

type PatientsCardProps = {
  patients: FollowedPatient[];
  /** Whether `patients` is cached data that could not be refreshed. */
  isStale: boolean;
};

export const PatientsCard = ({
  patients,
  isStale,
}: PatientsCardProps): ReactElement => {
  const {t} = useTranslation();
  const title = t('care.patients.title');
  return (
    <Card role="group" aria-label={title} title={title}>
      {patients.length === 0 && (
        <>
          <IconDisc icon={HeartHandshake} />
          <AppText color="muted" centered>
            {t('care.patients.empty')}
          </AppText>
        </>
      )}
      {patients.map(patient => (
        <PatientRow key={patient.id} patient={patient} isStale={isStale} />
      ))}
      <RedeemInviteForm />
    </Card>
  );
};
