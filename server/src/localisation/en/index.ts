import {alertTexts, scheduleTexts} from '@dosewren/domain';
import alertMail from './alertMail.json';
import report from './report.json';
import signIn from './signIn.json';

export const en = {
  alert: alertTexts.en,
  alertMail,
  report,
  schedule: scheduleTexts.en,
  signIn,
};
