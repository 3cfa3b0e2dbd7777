import {alertTexts, scheduleTexts} from '@dosewren/domain';
import type {en} from '../en';
import alertMail from './alertMail.json';
import report from './report.json';
import signIn from './signIn.json';

export const es: typeof en = {
  alert: alertTexts.es,
  alertMail,
  report,
  schedule: scheduleTexts.es,
  signIn,
};
