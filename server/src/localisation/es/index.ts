import type {en} from '../en';
import signIn from './signIn.json';

export const es: typeof en = {signIn};
