import type {ReactElement, ReactNode} from 'react';
import type {DevPhone, PhoneState} from '../phone/devPhone';
import type {Task} from './useTask';

export type PhoneProps = {phone: DevPhone; state: PhoneState};

type Props = {title: string; task?: Task; children: ReactNode};

export const Card = ({title, task, children}: Props): ReactElement => (
  <section aria-label={title}>
    <h2>{title}</h2>
    <fieldset disabled={task?.isRunning}>{children}</fieldset>
    {task?.failure && <p role="alert">{task.failure}</p>}
  </section>
);
