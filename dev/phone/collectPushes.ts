import axios from 'axios';
import type {Services} from '../../src/shared/ports/services';
import type {DevRoutes} from '../protocol';
import type {LocalPushChannel} from '../standIns/localPushChannel';

const POLL_MS = 2000;

/** Hands the app each push that the dev server holds for this phone. */
export const collectPushes = (
  {apiUrl, clock, network}: Services,
  push: LocalPushChannel,
): void => {
  const collect = async (): Promise<void> => {
    const token = await push.token();
    if (token && network.isOnline()) {
      const {data} = await axios.post<ReturnType<DevRoutes['pushes/collect']>>(
        `${apiUrl}/dev/pushes/collect`,
        {token},
      );
      await Promise.all(data.map(push.inject));
    }
  };
  const poll = async (): Promise<void> => {
    await collect().catch(console.debug);
    clock.after(POLL_MS, poll);
  };
  void poll();
};
