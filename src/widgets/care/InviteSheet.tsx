import type {CareLink, Invite} from '@dosewren/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNow} from '../../features/runtime/RuntimeProvider';
import {Banner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {Sheet} from '../../shared/ui/sheets/Sheet';
import {useAnnouncement} from '../../shared/ui/useAnnouncement';
import {InviteCode} from './InviteCode';

type InviteSheetProps = {
  invite: Invite;
  caretakers: CareLink[];
  onClose: () => void;
};

/** Displays the code until it expires or a new caretaker links. */
export const InviteSheet = ({
  invite,
  caretakers,
  onClose,
}: InviteSheetProps): ReactElement => {
  const {t} = useTranslation();
  const isExpired = useNow() >= invite.expiresAt;
  const [initialLinkIds] = useState(() => caretakers.map(link => link.id));
  const newLink = caretakers.find(link => !initialLinkIds.includes(link.id));

  let outcome: string | undefined;
  if (newLink) {
    outcome = t('care.invite.accepted', {name: newLink.person.name});
  } else if (isExpired) {
    outcome = t('care.invite.expired');
  }
  useAnnouncement(outcome);

  return (
    <Sheet visible title={t('care.invite.title')} onClose={onClose}>
      {outcome === undefined ? (
        <InviteCode invite={invite} />
      ) : (
        <>
          <Banner tone={newLink ? 'success' : 'warning'} message={outcome} />
          <Button label={t('common.done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
};
