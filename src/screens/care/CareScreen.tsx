import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCareCircle} from '../../features/cache/useServerData';
import {useRuntime} from '../../features/runtime/RuntimeProvider';
import {useAccountId} from '../../features/session/useSession';
import {useIsOnline} from '../../features/sync/useSync';
import {useViewValue} from '../../features/view/usePatientView';
import {FormScreen} from '../../shared/ui/FormScreen';
import {Gutter} from '../../shared/ui/layout';
import {CaretakersCard} from '../../widgets/care/CaretakersCard';
import {PatientsCard} from '../../widgets/care/PatientsCard';
import {NeedsInternet} from '../../widgets/common/NeedsInternet';
import {NotLoaded} from '../../widgets/common/NotLoaded';

export const CareScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {refresh} = useRuntime();
  const {data: circle, error} = useCareCircle();
  const isOnline = useIsOnline();
  const isStale = !isOnline || error !== null;
  const hasMedicines = useViewValue(useAccountId(), view =>
    Boolean(view?.medicines.length),
  );
  const hasPatients = Boolean(circle?.patients.length);
  const isPatientsCardFirst = hasPatients || !hasMedicines;

  // Keyed, so each card keeps its state when the order changes.
  const cards = circle && [
    <CaretakersCard
      key="caretakers"
      caretakers={circle.caretakers}
      isPrimary={!isPatientsCardFirst}
    />,
    <PatientsCard
      key="patients"
      patients={circle.patients}
      isStale={isStale}
    />,
  ];
  if (isPatientsCardFirst) {
    cards?.reverse();
  }

  return (
    <FormScreen
      title={t('common.tabs.Care')}
      onRefresh={refresh}
      isOffline={isStale}
    >
      {!isOnline && (
        <Gutter>
          <NeedsInternet message={t('care.needsInternet')} />
        </Gutter>
      )}
      {cards ?? <NotLoaded error={error} />}
    </FormScreen>
  );
};
