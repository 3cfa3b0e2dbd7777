import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {useCanViewPatient} from '../features/care/useCanViewPatient';
import {useOpenHome} from '../features/care/useOpenHome';
import {useOpenedNotification} from '../features/reminders/useOpenedNotification';
import {useAccountId} from '../features/session/useSession';
import {useAppNavigation} from '../shared/navigation/routes';

/** Navigates to the target of an opened notification. */
export const useNotificationRouting = (): void => {
  const navigation = useAppNavigation();
  const accountId = useAccountId();
  const sheets = useBottomSheetModal();
  const openHome = useOpenHome();
  const canViewPatient = useCanViewPatient();

  useOpenedNotification(target => {
    sheets.dismissAll();
    if (target.kind === 'reminder') {
      navigation.navigate('Reminder', {doseIds: target.doseIds});
    } else if (target.kind === 'home') {
      openHome(accountId);
    } else if (target.patientId !== null && canViewPatient(target.patientId)) {
      openHome(target.patientId);
    } else {
      // The alert is about a link, or the patient's link has ended since delivery.
      navigation.navigate('Alerts', undefined, {pop: true});
    }
  });
};
