import type {Instant} from '@dosewren/domain';
import type {Localisation} from '../localisation/createLocalisation';
import type {Notice} from './notices';
import type {OutboxEntry} from './outboxEntry';

export type NoticeText = {
  tone: 'info' | 'warning' | 'danger';
  title: string;
  message: string;
};

type Wording = Pick<Localisation, 't' | 'format'>;

const subjectOf = (
  entry: OutboxEntry,
  {t, format}: Wording,
  now: Instant,
): string => {
  const subject =
    entry.kind === 'dose'
      ? t('sync.subject.dose', {
          medicine: format.medicine(entry.dose),
          due: format.dayAndTime(
            entry.dose.scheduledAt,
            entry.dose.timeZone,
            now,
          ),
        })
      : t('sync.subject.refill', {
          medicine: format.medicine(entry.medicine),
          amount: format.amount(entry.action.quantity, entry.medicine.unit),
        });
  return entry.patientName === null
    ? subject
    : t('sync.subject.forPatient', {subject, patient: entry.patientName});
};

export const describeNotice = (
  notice: Notice,
  wording: Wording,
  accountId: string,
  now: Instant,
): NoticeText => {
  const {t, format} = wording;
  if (notice.kind === 'outboxDamaged') {
    return {
      tone: 'danger',
      title: t('sync.outboxDamaged.title'),
      message: t('sync.outboxDamaged.message'),
    };
  }
  const subject = subjectOf(notice.entry, wording, now);
  if (notice.kind === 'refused') {
    const {entry} = notice;
    return {
      tone: 'warning',
      title: t(
        `sync.refused.${entry.kind === 'dose' ? entry.action.kind : 'refill'}`,
      ),
      message: `${subject}. ${format.error(notice.code)}`,
    };
  }
  const {by, takenAt} = notice.other;
  const recorder = by?.id === accountId ? 'you' : 'named';
  const record = t(`sync.takenBy.${by ? recorder : 'someone'}`, {
    name: by?.name,
    when: format.dayAndTime(takenAt, notice.entry.dose.timeZone, now),
  });
  return {
    tone: notice.kind === 'possibleDoubleDose' ? 'danger' : 'info',
    title: t(`sync.${notice.kind}.title`),
    message: `${subject}. ${record} ${t(`sync.${notice.kind}.outcome`)}`,
  };
};
