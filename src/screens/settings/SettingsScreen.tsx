import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccountId} from '../../features/session/useSession';
import {useIsOnline} from '../../features/sync/useSync';
import {usePatientView} from '../../features/view/usePatientView';
import {Gutter} from '../../shared/ui/layout';
import {Screen} from '../../shared/ui/Screen';
import {NeedsInternet} from '../../widgets/common/NeedsInternet';
import {NotLoaded} from '../../widgets/common/NotLoaded';
import {AboutYouCard} from '../../widgets/settings/AboutYouCard';
import {HelpCard} from '../../widgets/settings/HelpCard';
import {LeaveCard} from '../../widgets/settings/LeaveCard';
import {RemindersCard} from '../../widgets/settings/RemindersCard';

export const SettingsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {view, error} = usePatientView(useAccountId());
  return (
    <Screen title={t('settings.title')}>
      {!isOnline && (
        <Gutter>
          <NeedsInternet message={t('settings.offline')} />
        </Gutter>
      )}
      {view ? (
        <>
          <RemindersCard settings={view.patient} />
          <AboutYouCard settings={view.patient} />
        </>
      ) : (
        <NotLoaded error={error} />
      )}
      <HelpCard />
      <LeaveCard />
    </Screen>
  );
};
