import {localDateOf, type CareLink} from '@dosewren/domain';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetCanRecord} from '../../features/care/useCareMutations';
import {useLocalisation} from '../../features/localisation/useFormat';
import {useIsOnline} from '../../features/sync/useSync';
import {Banner, ErrorBanner} from '../../shared/ui/Banner';
import {Divider} from '../../shared/ui/layout';
import {SwitchRow} from '../../shared/ui/SwitchRow';
import {useIsCramped} from '../../shared/ui/useIsCramped';
import {EndLinkButton} from './EndLinkButton';
import {PersonHeader} from './PersonHeader';

type CaretakerRowProps = {link: CareLink};

export const CaretakerRow = ({link}: CaretakerRowProps): ReactElement => {
  const {t} = useTranslation();
  const {format, settings} = useLocalisation();
  const isOnline = useIsOnline();
  const isCramped = useIsCramped();
  const setCanRecord = useSetCanRecord(link.id);
  const {name} = link.person;
  const linkDate = format.date(localDateOf(link.createdAt, settings.timeZone));
  const removeButton = <EndLinkButton link={link} personRole="caretaker" />;

  const handleChange = (canRecord: boolean): void => {
    if (!setCanRecord.isPending) {
      setCanRecord.mutate(canRecord);
    }
  };

  return (
    <>
      <PersonHeader
        name={name}
        caption={t('care.caretakers.since', {date: linkDate})}
        trailing={!isCramped && removeButton}
      />
      {!link.notificationsEnabled && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('care.caretakers.notificationsOff')}
        />
      )}
      <SwitchRow
        label={t('care.caretakers.canRecord')}
        aria-label={t('care.caretakers.canRecordLabel', {name})}
        hint={t('care.caretakers.canRecordHint')}
        value={setCanRecord.isPending ? setCanRecord.variables : link.canRecord}
        onChange={handleChange}
        disabled={!isOnline}
      />
      {setCanRecord.isError && setCanRecord.variables !== link.canRecord && (
        <ErrorBanner message={format.error(setCanRecord.error)} />
      )}
      {isCramped && removeButton}
      <Divider />
    </>
  );
};
