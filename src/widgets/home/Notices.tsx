import {MINUTE} from '@dosewren/domain';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useNotices} from '../../features/outbox/useOutbox';
import {useClockError} from '../../features/sync/useSync';
import {Banner} from '../../shared/ui/Banner';
import {useAnnouncement} from '../../shared/ui/useAnnouncement';

/** What became of earlier taps, and a wrong clock. They concern this phone, whoever is shown. */
export const Notices = (): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const notices = useNotices();
  const clockError = useClockError();
  useAnnouncement(notices.at(-1)?.title);

  return (
    <>
      {notices.map(({id, dismiss, tone, ...notice}) => (
        <Banner
          key={id}
          {...notice}
          tone={tone === 'info' ? 'accent' : tone}
          action={{
            label: t('home.dismissNotice', {title: notice.title}),
            title: t('common.dismiss'),
            onPress: dismiss,
          }}
        />
      ))}
      {clockError !== null && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          title={t(clockError > 0 ? 'home.clock.ahead' : 'home.clock.behind', {
            duration: format.duration(clockError * MINUTE),
          })}
          message={t('home.clock.advice')}
        />
      )}
    </>
  );
};
