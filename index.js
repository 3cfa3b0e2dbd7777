// First: nanoid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {API_URL} from '@env';
import {launch} from './src/app/launch';
import {createPhoneServices} from './src/shared/native/createPhoneServices';
import {requireHttps} from './src/shared/native/requireHttps';

launch(createPhoneServices(requireHttps(API_URL)));
