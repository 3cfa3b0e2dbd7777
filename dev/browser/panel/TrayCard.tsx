import {useState, type ReactElement} from 'react';
import type {TrayAction} from '../../standIns/localNotifier';
import {Card, type PhoneProps} from './Card';
import {formatInstant} from './formatInstant';
import {useTask} from './useTask';

export const TrayCard = ({phone, state}: PhoneProps): ReactElement => {
  const task = useTask();
  const [showsPending, setShowsPending] = useState(false);
  const {tray, pending, labels} = state.notifier;
  const press = (id: string, action: TrayAction) => () =>
    task.run(() => phone.press(id, action));

  return (
    <Card title="Notifications" task={task}>
      {tray.length === 0 && <p className="muted">The tray is empty.</p>}
      <ul aria-label="Shown">
        {tray.map(({id, category, title, body, shownAt}) => (
          <li key={id}>
            <time>{formatInstant(shownAt, state.timeZone)}</time>
            <strong>{title}</strong>
            <p>{body}</p>
            <div className="buttons">
              {category === 'reminder' && (
                <>
                  <button className="primary" onClick={press(id, 'taken')}>
                    {labels?.taken}
                  </button>
                  <button onClick={press(id, 'snoozed')}>
                    {labels?.snooze}
                  </button>
                </>
              )}
              <button onClick={press(id, 'opened')}>Open</button>
              <button onClick={press(id, 'dismissed')}>Swipe away</button>
            </div>
          </li>
        ))}
      </ul>
      <details onToggle={event => setShowsPending(event.currentTarget.open)}>
        <summary>{pending.length} pending</summary>
        <ul aria-label="Pending" tabIndex={0}>
          {showsPending &&
            pending.map(({id, title, body, at, repeatsDaily}) => (
              <li key={id}>
                <time>
                  {formatInstant(at, state.timeZone)}
                  {repeatsDaily && ', then daily'}
                </time>
                <strong>{title}</strong>
                <p>{body}</p>
              </li>
            ))}
        </ul>
      </details>
    </Card>
  );
};
