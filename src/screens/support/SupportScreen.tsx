import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSupportDesk} from '../../features/cache/useServerData';
import {Banner} from '../../shared/ui/Banner';
import {Gutter} from '../../shared/ui/layout';
import {Screen} from '../../shared/ui/Screen';
import {NotLoaded} from '../../widgets/common/NotLoaded';
import {CallCard} from '../../widgets/support/CallCard';
import {HoursCard} from '../../widgets/support/HoursCard';

export const SupportScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {data: desk, error} = useSupportDesk();
  return (
    <Screen title={t('support.title')}>
      <CallCard phoneNumber={desk?.phoneNumber} />
      {desk ? <HoursCard desk={desk} /> : <NotLoaded error={error} rows={2} />}
      <Gutter>
        <Banner tone="neutral" message={t('support.notMedical')} />
      </Gutter>
    </Screen>
  );
};
