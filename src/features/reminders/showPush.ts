import type {PushMessage} from '@dosewren/domain';
import {createNoticeData} from './notificationData';
import type {ReminderParts} from './reminderParts';

/** A token can outlast a sign-out, so a message for anyone else is dropped. */
export const showPush = async (
  {alertId, recipientId, patientId, title, body}: PushMessage,
  {host, writer}: ReminderParts,
): Promise<void> => {
  await host.ready();
  if (recipientId !== host.accountId()) {
    return;
  }
  const settings = host.ownView()?.patient;
  if (settings?.notificationsEnabled !== false) {
    await writer.prepare();
    await writer.show({
      id: `alert:${alertId}`,
      category: 'notice',
      title,
      body,
      data: createNoticeData({
        accountId: recipientId,
        opens: {kind: 'alert', patientId},
        namesMedicines: !settings?.hideMedicineNames,
        wasFollowed: host.getFollowedPatientIds().some(id => id === patientId),
      }),
    });
  }
  await host.sync();
};
