import type {ReactElement} from 'react';
import {testLogins} from '../../protocol';
import {callDevServer} from '../callDevServer';
import {phoneName} from '../phoneName';
import {Card, type PhoneProps} from './Card';
import {useTask} from './useTask';

export const LoginsCard = ({phone, state}: PhoneProps): ReactElement => {
  const task = useTask();
  const signIn = async (email: string): Promise<void> => {
    await callDevServer('demo/prepare', {timeZone: state.timeZone});
    await phone.signIn(email);
  };

  return (
    <Card title="Test logins" task={task}>
      <div className="buttons">
        {Object.entries(testLogins).map(([role, {name, email}]) => (
          <button key={role} onClick={() => task.run(() => signIn(email))}>
            {name}, {role}
          </button>
        ))}
      </div>
      {task.isRunning ? (
        <p className="muted">Signing in. The first time takes a few seconds.</p>
      ) : (
        <a href={`/?phone=${Number(phoneName) + 1}`} target="_blank">
          Open another phone
        </a>
      )}
    </Card>
  );
};
