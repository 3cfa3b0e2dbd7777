import type {routes} from '@dosewren/domain';
import type {Handlers} from '../handler';
import {accountHandlers} from './account';
import {alertHandlers} from './alerts';
import {careHandlers} from './care';
import {doseHandlers} from './doses';
import {exportHandlers} from './exports';
import {homeHandlers} from './home';
import {medicineHandlers} from './medicines';
import {supportHandlers} from './support';

export const handlers: Handlers<typeof routes> = {
  ...accountHandlers,
  ...homeHandlers,
  ...medicineHandlers,
  ...doseHandlers,
  ...careHandlers,
  ...alertHandlers,
  ...supportHandlers,
  ...exportHandlers,
};
