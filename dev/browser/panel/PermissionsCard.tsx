import type {ReactElement} from 'react';
import {Card, type PhoneProps} from './Card';
import {Choice, Toggle} from './fields';

const toggles = [
  ['channelBlocked', 'Reminder channel blocked'],
  ['exactAlarms', 'Exact alarms'],
  ['batteryRestricted', 'Battery restricted'],
] as const;

export const PermissionsCard = ({phone, state}: PhoneProps): ReactElement => (
  <Card title="System settings">
    <Choice
      label="Notification permission"
      value={state.notifier.status.permission}
      options={{
        undetermined: 'Not asked yet',
        granted: 'Granted',
        denied: 'Denied',
      }}
      onChange={permission => phone.setNotifierStatus({permission})}
    />
    {toggles.map(([setting, label]) => (
      <Toggle
        key={setting}
        label={label}
        isOn={state.notifier.status[setting]}
        onChange={isOn => phone.setNotifierStatus({[setting]: isOn})}
      />
    ))}
  </Card>
);
