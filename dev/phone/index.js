import 'react-native-get-random-values';
import {DEV_API_URL, PORT} from '@env';
import {launch} from '../../src/app/launch';
import {createPhoneServices} from '../../src/shared/native/createPhoneServices';
import {createLocalPushChannel} from '../standIns/localPushChannel';
import {createTimerCallService} from '../standIns/timerCallService';
import {collectPushes} from './collectPushes';

const services = createPhoneServices(
  DEV_API_URL ?? `http://localhost:${PORT ?? 3000}`,
);
const push = createLocalPushChannel(services.storage);

launch({...services, push, calls: createTimerCallService(services.clock)});
collectPushes(services, push);
