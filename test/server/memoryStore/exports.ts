import {
  isTakenLate,
  sumQuantities,
  withStateAt,
  type Dose,
  type Period,
} from '@dosewren/domain';
import type {ExportStore} from '../../../server/src/store/exportStore';
import {groupBy} from '../../../server/src/collections';
import {involves} from './careLinks';
import {createDoseStore} from './doses';
import {where, type Rows} from './rows';

const sumTakenAmounts = (doses: Dose[]) =>
  sumQuantities(doses.map(dose => dose.takenAmount ?? 0));

const groupDoses = (doses: Dose[], ...fields: (keyof Dose)[]) =>
  Array.from(
    groupBy(doses, dose => fields.map(field => dose[field]).join()).values(),
  );

export const createExportStore = (rows: Rows): ExportStore => {
  const listByDate = async (patientId: string, period: Period, now = 0) =>
    (await createDoseStore(rows).list(patientId, period))
      .map(dose => withStateAt(dose, now))
      .sort((a, b) => a.localDate.localeCompare(b.localDate));

  return {
    countDosesByDate: async (patientId, period, now) => {
      const doses = await listByDate(patientId, period, now);
      return groupDoses(doses, 'localDate', 'kind', 'state').map(group => {
        const {localDate, kind, state} = group[0];
        return {localDate, kind, state, doseCount: group.length};
      });
    },
    countDosesByMedicine: async (patientId, period, now) => {
      const doses = await listByDate(patientId, period, now);
      return groupDoses(doses, 'medicineId', 'kind', 'state').map(group => {
        const {medicineId, kind, state} = group[0];
        const lateCount = group.filter(isTakenLate).length;
        return {medicineId, kind, state, doseCount: group.length, lateCount};
      });
    },
    listDoseLogEntries: async (patientId, period, now) =>
      (await listByDate(patientId, period, now)).map(dose => ({
        ...dose,
        isLate: isTakenLate(dose),
        recorderName: dose.recordedBy?.name ?? null,
      })),
    listAsNeededUse: async (patientId, period) => {
      const doses = (await listByDate(patientId, period))
        .filter(({kind, state}) => kind === 'asNeeded' && state === 'taken')
        .reverse();
      return groupDoses(doses, 'medicineId', 'name', 'strength', 'unit').map(
        group => {
          const days = groupDoses(group, 'localDate');
          const {medicineId, name, strength, unit, localDate} = group[0];
          return {
            medicineId,
            name,
            strength,
            unit,
            doseCount: group.length,
            dayCount: days.length,
            totalAmount: sumTakenAmounts(group),
            maxDailyAmount: Math.max(...days.map(sumTakenAmounts)),
            lastDate: localDate,
          };
        },
      );
    },
    listLatestMissedDoses: async (patientId, period, now, limit) =>
      (await listByDate(patientId, period, now))
        .filter(({state}) => state === 'missed')
        .reverse()
        .slice(0, limit),
    listCareLinks: async personId =>
      where(rows.careLinks, link => involves(link, personId)).sort(
        (a, b) => a.createdAt - b.createdAt,
      ),
    listStockChanges: async (patientId, medicineId, afterId, limit) =>
      rows
        .of(patientId)
        .stockChanges.map((change, index) => ({...change, id: index + 1}))
        .filter(
          change => change.medicineId === medicineId && change.id > afterId,
        )
        .slice(0, limit),
  };
};
