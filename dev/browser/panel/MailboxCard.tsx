import {useEffect, useState, type ReactElement} from 'react';
import {signInCodeIn, type ReceivedMail} from '../../protocol';
import {callDevServer} from '../callDevServer';
import {Card} from './Card';
import {formatInstant} from './formatInstant';

type Props = {timeZone: string};

export const MailboxCard = ({timeZone}: Props): ReactElement => {
  const [mailbox, setMailbox] = useState<ReceivedMail[] | null>([]);

  useEffect(() => {
    const poller = setInterval(
      () =>
        callDevServer('mailbox/read').then(setMailbox, () => setMailbox(null)),
      1000,
    );
    return () => clearInterval(poller);
  }, []);

  return (
    <Card title="Mailbox">
      {!mailbox && <p role="alert">The dev server cannot be reached.</p>}
      {mailbox?.length === 0 && (
        <p className="muted">Mail to any address arrives here.</p>
      )}
      <ul>
        {mailbox?.map(mail => (
          <li key={mail.id}>
            <time>
              {formatInstant(mail.receivedAt, timeZone)} to {mail.to}
            </time>
            <details>
              <summary>{mail.subject}</summary>
              <p>{mail.text}</p>
            </details>
            <code>{signInCodeIn(mail)}</code>
          </li>
        ))}
      </ul>
    </Card>
  );
};
