import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {hasUnheardRecord} from '../../features/doses/unheardRecords';
import {useAccountId} from '../../features/session/useSession';
import type {PatientView} from '../../features/view/patientView';
import {useSelectedPatient} from '../../features/view/useSelectedPatient';
import {Banner} from '../../shared/ui/Banner';

type PhoneBehindBannerProps = {view: PatientView};

export const PhoneBehindBanner = ({
  view,
}: PhoneBehindBannerProps): ReactElement | null => {
  const {t} = useTranslation();
  const {followed} = useSelectedPatient();
  const accountId = useAccountId();
  return followed && hasUnheardRecord(view, followed, accountId) ? (
    <Banner
      tone="accent"
      icon={Smartphone}
      title={t('doses.phoneBehind.title', {name: view.patient.displayName})}
      message={t('doses.phoneBehind.message')}
    />
  ) : null;
};
