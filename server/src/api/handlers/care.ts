import type {careRoutes} from '@dosewren/domain';
import {readCareCircle} from '../../services/careCircle';
import {endCareLink, setCanRecord} from '../../services/careLinks';
import {createInvite, redeemInvite} from '../../services/invites';
import type {Handlers} from '../handler';

export const careHandlers: Handlers<typeof careRoutes> = {
  getCareCircle: readCareCircle,
  createInvite,
  redeemInvite: (context, {body}) => redeemInvite(context, body.code),
  setCanRecord: (context, {params, body}) =>
    setCanRecord(context, params.linkId, body.canRecord),
  endCareLink: (context, {params}) => endCareLink(context, params.linkId),
};
