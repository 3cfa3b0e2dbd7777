import {limits, type CareLink} from '@dosewren/domain';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateInvite} from '../../features/care/useCareMutations';
import {useFormat} from '../../features/localisation/useFormat';
import {useIsOnline} from '../../features/sync/useSync';
import {AppText} from '../../shared/ui/AppText';
import {Banner, ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/IconDisc';
import {CaretakerRow} from './CaretakerRow';
import {InviteSheet} from './InviteSheet';

type CaretakersCardProps = {
  caretakers: CareLink[];
  /** Whether Invite is the screen's primary action. */
  isPrimary: boolean;
};

export const CaretakersCard = ({
  caretakers,
  isPrimary,
}: CaretakersCardProps): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const createInvite = useCreateInvite();
  const title = t('care.caretakers.title');
  const limit = limits.caretakersPerPatient;
  const isAtLimit = caretakers.length >= limit;

  return (
    <Card role="group" aria-label={title} title={title}>
      {caretakers.length === 0 && (
        <>
          <IconDisc icon={UsersRound} />
          <AppText color="muted" centered>
            {t('care.caretakers.empty')}
          </AppText>
        </>
      )}
      {caretakers.map(link => (
        <CaretakerRow key={link.id} link={link} />
      ))}
      {isAtLimit && (
        <Banner tone="neutral" message={t('care.caretakers.limit', {limit})} />
      )}
      {createInvite.isError && (
        <ErrorBanner message={format.error(createInvite.error)} />
      )}
      <Button
        variant={isPrimary ? 'primary' : 'tinted'}
        icon={UserRoundPlus}
        label={t('care.caretakers.invite')}
        onPress={createInvite.mutate}
        busy={createInvite.isPending}
        disabled={!isOnline || isAtLimit}
      />
      {createInvite.isSuccess && (
        <InviteSheet
          invite={createInvite.data}
          caretakers={caretakers}
          onClose={createInvite.reset}
        />
      )}
    </Card>
  );
};
