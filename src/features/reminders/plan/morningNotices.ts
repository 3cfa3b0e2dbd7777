import {
  DAILY_NOTICE_TIME,
  DAYS_AHEAD,
  addDays,
  datesBetween,
  instantOf,
  isCurrent,
  lowMedicines,
  type Instant,
  type LocalDate,
  type Medicine,
} from '@dosewren/domain';
import {memoiseBounded} from '../../localisation/memoiseBounded';
import {createNoticeData} from '../notificationData';
import {translateFixedText} from './fixedTexts';
import {soonestFirst, type Planned, type Situation} from './situation';

/** What the server would push, for a phone that it cannot reach. */
export type MorningNotice = {
  id: string;
  kind: 'refill' | 'pauseEnded';
  at: Instant;
  medicines: Medicine[];
};

export const planMorningNotices = ({
  view,
  hasPush,
}: Situation): MorningNotice[] => {
  if (hasPush) {
    return [];
  }
  const {patient, medicines, doses, today} = view;
  const planNotice = (
    date: LocalDate,
    kind: MorningNotice['kind'],
    candidates: Medicine[],
  ): MorningNotice[] => {
    const current = candidates.filter(medicine => isCurrent(medicine, date));
    if (current.length === 0) {
      return [];
    }
    const at = instantOf(date, DAILY_NOTICE_TIME, patient.timeZone);
    return [{id: `${kind}:${date}`, kind, at, medicines: current}];
  };

  // Stock changes only by a tap or a sync, and each of those triggers a new plan.
  const todaysDoses = doses.filter(({localDate}) => localDate === today);
  const low = lowMedicines(medicines, todaysDoses, today).map(
    ({medicine}) => medicine,
  );
  const refills = datesBetween(today, addDays(today, DAYS_AHEAD)).flatMap(
    date => planNotice(date, 'refill', low),
  );

  const resumeDates = new Set(medicines.map(({pause}) => pause?.resumesOn));
  const pauseEnds = [...resumeDates].flatMap(date =>
    date && date >= today
      ? planNotice(
          date,
          'pauseEnded',
          medicines.filter(({pause}) => pause?.resumesOn === date),
        )
      : [],
  );
  return [...pauseEnds, ...refills].sort(soonestFirst);
};

/** Shown ones that a refill, or a later day, has made untrue. */
export const outdatedNoticeIds = (
  current: readonly MorningNotice[],
  {phone}: Situation,
): string[] =>
  phone.shown
    .map(({id}) => id)
    .filter(
      id =>
        /^(refill|pauseEnded):/.test(id) &&
        !current.some(each => each.id === id),
    );

export const createNoticeWording = ({
  view: {patient},
  localisation,
}: Situation): ((notice: MorningNotice) => Planned) => {
  const {t, format} = localisation;
  const formatStockLine = memoiseBounded((medicine: Medicine) =>
    t(
      medicine.stockQty > 0 ? 'reminders.refill.left' : 'reminders.refill.out',
      {
        medicine: format.medicine(medicine),
        stock: format.amount(medicine.stockQty, medicine.unit),
      },
    ),
  );
  const namesMedicines = !patient.hideMedicineNames;

  return ({id, kind, at, medicines}) => ({
    doseIds: [],
    isFirstCall: false,
    notification: {
      id,
      at,
      category: 'notice',
      title: translateFixedText(
        localisation,
        `reminders.${kind}.title`,
        medicines.length,
      ),
      body: namesMedicines
        ? medicines
            .map(kind === 'refill' ? formatStockLine : format.medicine)
            .join('\n')
        : translateFixedText(localisation, 'reminders.namesHidden'),
      data: createNoticeData({
        accountId: patient.id,
        opens: {kind: 'home'},
        namesMedicines,
      }),
    },
  });
};
