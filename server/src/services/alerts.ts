import {
  indexById,
  limits,
  type AlertPage,
  type AlertVersion,
  type RouteReply,
} from '@dosewren/domain';
import {toApiAlert} from '../alerts/alertRecords';
import type {CallerContext} from './context';

const encodeCursor = ({updatedAt, id}: AlertVersion): string =>
  `${updatedAt}.${id}`;

const decodeCursor = (cursor: string): AlertVersion => {
  const [updatedAt, id = ''] = cursor.split('.');
  return {updatedAt: Number(updatedAt), id};
};

export const listAlerts = async (
  {store, caller}: CallerContext,
  cursor: string | undefined,
): Promise<AlertPage> => {
  const rows = await store.alerts.list(
    caller.accountId,
    cursor ? decodeCursor(cursor) : null,
    limits.alertsPerPage + 1,
  );
  const page = rows.slice(0, limits.alertsPerPage);
  const profiles = indexById(
    await store.patients.findAll(page.flatMap(({personId}) => personId ?? [])),
  );
  const last = page.at(-1);
  return {
    alerts: page.map(alert => toApiAlert(alert, profiles)),
    nextCursor: last && rows.length > page.length ? encodeCursor(last) : null,
  };
};

export const markAlertsRead = async (
  {store, caller: {accountId}}: CallerContext,
  versions: AlertVersion[],
): Promise<RouteReply<'markAlertsRead'>> => {
  await store.alerts.markRead(accountId, versions);
  return {unreadAlerts: await store.alerts.countUnread(accountId)};
};
