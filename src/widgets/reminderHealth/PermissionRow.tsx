import type {ReactElement} from 'react';
import {useReminderHealth} from '../../features/reminders/health/useReminderHealth';
import {CheckRow} from './CheckRow';

export const PermissionRow = (): ReactElement | null => {
  const {status, problems} = useReminderHealth();
  return status && <CheckRow check="permission" problems={problems} />;
};
