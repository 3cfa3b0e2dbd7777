import type {alertRoutes} from '@dosewren/domain';
import {listAlerts, markAlertsRead} from '../../services/alerts';
import type {Handlers} from '../handler';

export const alertHandlers: Handlers<typeof alertRoutes> = {
  listAlerts: (context, {query}) => listAlerts(context, query.cursor),
  markAlertsRead: (context, {body}) => markAlertsRead(context, body.alerts),
};
