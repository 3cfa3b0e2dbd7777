import assert from 'node:assert/strict';
import type {AlertDose} from '@dosewren/domain';
import {listAlertMails} from '../../server/care';
import {formatInstant} from '../model/calendar';
import type {World} from '../world';
import {getExpectedState} from './server';

export const createAlertChecker = (world: World) => {
  const {model, server, caretaker, environment} = world;
  const alertIdsByDose = new Map<string | undefined, string>();
  const resolvedDoseIds = new Set<string>();
  const deliveredAlertIds = new Set<string>();
  let previousMailCount = 0;

  const checkAlertDose = (alertId: string, dose: AlertDose) => {
    const fail = (problem: string) =>
      assert.fail(
        `alert: ${dose.name} due ${formatInstant(dose.scheduledAt)} ${problem}`,
      );
    const expectedState = getExpectedState(model.records.get(dose.id), true);
    if (!model.alertedDoseIds.has(dose.id)) {
      fail('must not alert');
    }
    if ((alertIdsByDose.get(dose.id) ?? alertId) !== alertId) {
      fail('alerted twice');
    }
    if (dose.state !== expectedState) {
      fail(`has state ${dose.state}, expected ${expectedState}`);
    }
    alertIdsByDose.set(dose.id, alertId);
    if (dose.state !== 'missed') {
      resolvedDoseIds.add(dose.id);
    }
  };

  /** A new alert is pushed or mailed at once. It is pushed again only with an update. */
  const checkDelivery = (
    alertId: string,
    doses: AlertDose[],
    wasMailSent: boolean,
  ) => {
    const pushCount = world.pushCounts.get(alertId) ?? 0;
    if (!deliveredAlertIds.has(alertId)) {
      assert(pushCount > 0 || wasMailSent, 'alert: a new alert was not sent');
      deliveredAlertIds.add(alertId);
    }
    const hasUpdate = doses.some(({id}) => resolvedDoseIds.has(id));
    assert(pushCount <= 1 || hasUpdate, 'alert: an alert was pushed twice');
  };

  return {
    /** Each missed dose is in exactly one alert, which shows its current state. */
    checkAlerts: async () => {
      const alerts = await server.store.alerts.list(
        caretaker.id,
        null,
        Infinity,
      );
      const mailCount = listAlertMails(server, caretaker).length;
      for (const {id, content} of alerts) {
        if (content.kind === 'missedDoses') {
          content.doses.forEach(dose => checkAlertDose(id, dose));
          checkDelivery(id, content.doses, mailCount > previousMailCount);
        }
      }
      previousMailCount = mailCount;
      assert(
        alertIdsByDose.size === model.alertedDoseIds.size,
        'alert: a missed dose has no alert',
      );
    },

    recordCounts: () => {
      environment.incrementCount('alerts: missed doses', alertIdsByDose.size);
      environment.incrementCount(
        'alerts: doses resolved later',
        resolvedDoseIds.size,
      );
    },
  };
};
