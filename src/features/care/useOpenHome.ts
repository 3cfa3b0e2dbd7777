import {useAppNavigation} from '../../shared/navigation/routes';
import {useRuntime} from '../runtime/RuntimeProvider';

/** Returns a function that selects `patientId` and navigates to the Home tab. */
export const useOpenHome = (): ((patientId: string) => void) => {
  const navigation = useAppNavigation();
  const {selectPatient} = useRuntime();
  return patientId => {
    selectPatient(patientId);
    navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
  };
};
