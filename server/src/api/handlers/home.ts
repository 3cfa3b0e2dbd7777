import type {homeRoutes} from '@dosewren/domain';
import {readHome} from '../../services/snapshots';
import type {Handlers} from '../handler';

export const homeHandlers: Handlers<typeof homeRoutes> = {
  getHome: (context, {params, query}) =>
    readHome(context, params.patientId, query.revision),
};
