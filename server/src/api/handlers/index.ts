import type {routes} from '@dosewren/domain';
import type {Handlers} from '../handler';
import {accountHandlers} from './account';
import {doseHandlers} from './doses';
import {homeHandlers} from './home';
import {medicineHandlers} from './medicines';
import {supportHandlers} from './support';

export const handlers: Partial<Handlers<typeof routes>> = {
  ...accountHandlers,
  ...homeHandlers,
  ...medicineHandlers,
  ...doseHandlers,
  ...supportHandlers,
};
