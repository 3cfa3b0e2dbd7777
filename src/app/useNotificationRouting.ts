import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {useOpenedNotification} from '../features/reminders/useOpenedNotification';
import {useRuntime} from '../features/runtime/RuntimeProvider';
import {useAccountId} from '../features/session/useSession';
import {useAppNavigation} from '../shared/navigation/routes';

/** Shows what an opened notification is about. */
export const useNotificationRouting = (): void => {
  const navigation = useAppNavigation();
  const {selectPatient} = useRuntime();
  const accountId = useAccountId();
  const sheets = useBottomSheetModal();

  useOpenedNotification(target => {
    sheets.dismissAll();
    if (target.kind === 'reminder') {
      navigation.navigate('Reminder', {doseIds: target.doseIds});
      return;
    }
    if (target.kind === 'alert' && target.patientId === null) {
      navigation.navigate('Alerts');
      return;
    }
    selectPatient((target.kind === 'alert' && target.patientId) || accountId);
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
  });
};
