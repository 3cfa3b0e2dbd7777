import {DAY, HOUR, MINUTE} from '@dosewren/domain';
import type {ReactElement} from 'react';
import {Card, type PhoneProps} from './Card';
import {formatInstant} from './formatInstant';
import {useTask} from './useTask';

const steps = {
  '+1 min': MINUTE,
  '+10 min': 10 * MINUTE,
  '+1 hour': HOUR,
  '+1 day': DAY,
  '+1 week': 7 * DAY,
};

export const ClockCard = ({phone, state}: PhoneProps): ReactElement => {
  const task = useTask();
  const [next] = state.notifier.pending;
  const advanceTo = (instant: number): void =>
    task.run(() => phone.advanceTo(instant));

  return (
    <Card title="Clock" task={task}>
      <time className="clock">{formatInstant(state.now, state.timeZone)}</time>
      <div className="buttons">
        {Object.entries(steps).map(([label, duration]) => (
          <button
            key={label}
            onClick={() => advanceTo(phone.state().now + duration)}
          >
            {label}
          </button>
        ))}
        <button
          className="primary"
          disabled={!next}
          onClick={() => next && advanceTo(next.at)}
        >
          To next reminder
        </button>
      </div>
      <p className="muted">
        Moves the server and every phone, and runs the jobs.
      </p>
    </Card>
  );
};
