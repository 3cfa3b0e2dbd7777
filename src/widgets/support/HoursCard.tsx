import {allWeekdays, type SupportDesk} from '@dosewren/domain';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../features/localisation/useFormat';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {useAccountId} from '../../features/session/useSession';
import {supportHoursIn} from '../../features/support/supportHours';
import {useViewValue} from '../../features/view/usePatientView';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {Row} from '../../shared/ui/Row';

type HoursCardProps = {desk: SupportDesk};

export const HoursCard = ({desk}: HoursCardProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const timeZone =
    useViewValue(useAccountId(), view => view?.patient.timeZone) ??
    desk.timeZone;
  const {isOpen, opensAt, shifts} = supportHoursIn(timeZone, desk, now);
  return (
    <Card title={t('support.hours.title')}>
      {isOpen ? (
        <Chip tone="success" icon={Check} label={t('support.hours.open')} />
      ) : (
        <Chip tone="neutral" icon={Moon} label={t('support.hours.closed')} />
      )}
      {shifts.map(shift => {
        const isDaily = shift.weekdays.length === allWeekdays.length;
        return (
          <Row
            key={shift.weekdays.join()}
            label={
              isDaily
                ? t('support.hours.everyDay')
                : format.weekdays(shift.weekdays)
            }
            value={
              isDaily && shift.opensAt === shift.closesAt
                ? t('support.hours.allDay')
                : t('support.hours.range', {
                    from: format.time(shift.opensAt),
                    to: format.time(shift.closesAt),
                  })
            }
          />
        );
      })}
      {!isOpen && opensAt !== undefined && (
        <Row
          label={t('support.hours.next')}
          value={format.dayAndTime(opensAt, timeZone, now)}
        />
      )}
      <AppText variant="caption" color="muted">
        {t('support.hours.zone', {zone: format.zone(timeZone)})}
      </AppText>
      <Row label={t('support.hours.number')} value={desk.phoneNumber} />
    </Card>
  );
};
