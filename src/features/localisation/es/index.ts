import {alertTexts, scheduleTexts} from '@dosewren/domain';
import type {en} from '../en';
import alerts from './alerts.json';
import auth from './auth.json';
import care from './care.json';
import common from './common.json';
import doses from './doses.json';
import editor from './editor.json';
import history from './history.json';
import home from './home.json';
import medicines from './medicines.json';
import reminderCheck from './reminderCheck.json';
import reminders from './reminders.json';
import report from './report.json';
import settings from './settings.json';
import support from './support.json';
import sync from './sync.json';

export const es: typeof en = {
  alert: alertTexts.es,
  alerts,
  auth,
  care,
  common,
  doses,
  editor,
  history,
  home,
  medicines,
  reminderCheck,
  reminders,
  report,
  schedule: scheduleTexts.es,
  settings,
  support,
  sync,
};
