import type {ReactElement} from 'react';
import type {DevPhone} from '../phone/devPhone';
import {usePhoneState} from '../phone/usePhoneState';
import {ClockCard} from './ClockCard';
import {LoginsCard} from './LoginsCard';
import {MailboxCard} from './MailboxCard';
import {PermissionsCard} from './PermissionsCard';
import {PhoneCard} from './PhoneCard';
import {TrayCard} from './TrayCard';

type Props = {phone: DevPhone; onRestart: () => void};

export const DevPanel = ({phone, onRestart}: Props): ReactElement => {
  const state = usePhoneState(phone);

  return (
    <>
      <div className="column">
        <ClockCard phone={phone} state={state} />
        <TrayCard phone={phone} state={state} />
        <MailboxCard timeZone={state.timeZone} />
      </div>
      <div className="column">
        <LoginsCard phone={phone} state={state} />
        <PhoneCard phone={phone} state={state} onRestart={onRestart} />
        <PermissionsCard phone={phone} state={state} />
      </div>
    </>
  );
};
