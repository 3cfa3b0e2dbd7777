import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import Headset from 'lucide-react-native/icons/headset';
import Phone from 'lucide-react-native/icons/phone';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSupportCall} from '../../features/support/useSupportCall';
import {useIsOnline} from '../../features/sync/useSync';
import {useAppNavigation} from '../../shared/navigation/routes';
import {useServices} from '../../shared/ports/ServicesContext';
import {ErrorBanner} from '../../shared/ui/Banner';
import {Button} from '../../shared/ui/Button';
import {ConfirmSheet} from '../../shared/ui/sheets/ConfirmSheet';
import {useAnnouncement} from '../../shared/ui/useAnnouncement';
import {TaskCard} from '../common/TaskCard';

const looks = {
  idle: {icon: Headset, tone: 'accent'},
  connecting: {icon: PhoneOutgoing, tone: 'accent'},
  ringing: {icon: PhoneCall, tone: 'accent'},
  inCall: {icon: PhoneCall, tone: 'success'},
  ended: {icon: PhoneOff, tone: 'neutral'},
} as const;

type CallCardProps = {phoneNumber: string | undefined};

/** Calls inside the app, or opens the dialler in a build with no CallService. */
export const CallCard = ({phoneNumber = ''}: CallCardProps): ReactElement => {
  const {t} = useTranslation();
  const {calls, dialler} = useServices();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const {progress, isActive, start, hangUp} = useSupportCall();
  const dial = useMutation({mutationFn: () => dialler.dial(phoneNumber)});
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({data}) => setLeaving(data.action));

  const state = progress ? t(`support.states.${progress.state}`) : undefined;
  const message =
    progress?.state === 'ended'
      ? t(`support.results.${progress.result}`)
      : t(isActive ? 'support.withSupport' : 'support.message');
  useAnnouncement(state);

  return (
    <TaskCard
      {...looks[progress?.state ?? 'idle']}
      heading={state ?? t('support.heading')}
      message={message}
    >
      {isActive ? (
        <Button
          variant="danger"
          icon={PhoneOff}
          label={t('support.hangUp')}
          onPress={hangUp}
        />
      ) : (
        <Button
          icon={Phone}
          label={t('support.call')}
          onPress={() => (calls ? start(calls) : dial.mutate())}
          disabled={!isOnline || !(calls || phoneNumber)}
        />
      )}
      {dial.isError && (
        <ErrorBanner message={t('support.cannotDial', {number: phoneNumber})} />
      )}
      <ConfirmSheet
        visible={leaving !== null}
        danger
        title={t('support.leave.title')}
        message={t('support.leave.message')}
        cancelLabel={t('support.leave.stay')}
        confirmLabel={t('support.hangUp')}
        onConfirm={() => leaving && navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    </TaskCard>
  );
};
