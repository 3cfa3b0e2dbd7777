import type {Network} from '../../../src/shared/ports/device';
import {CLOCK_OFFSET_HEADER} from '../../protocol';
import type {Switches} from '../phone/switches';
import {createObservable, type Observable} from './observable';
import type {SharedClock} from './sharedClock';

export type BrowserNetwork = Network & {isBusy(): boolean};

/** Also takes over this window's XMLHttpRequest, so that offline is real. */
export const installNetwork = (
  switches: Observable<Switches>,
  clock: SharedClock,
): BrowserNetwork => {
  const isOnline = (): boolean => switches.get().online && navigator.onLine;
  const online = createObservable(isOnline());
  const refresh = (): void => online.set(isOnline());
  switches.subscribe(refresh);
  window.addEventListener('online', refresh);
  window.addEventListener('offline', refresh);

  let openRequests = 0;
  window.XMLHttpRequest = class extends XMLHttpRequest {
    send(body?: XMLHttpRequestBodyInit | null): void {
      if (!isOnline()) {
        queueMicrotask(() => this.dispatchEvent(new ProgressEvent('error')));
        return;
      }
      openRequests += 1;
      this.addEventListener('loadend', () => (openRequests -= 1));
      this.addEventListener('load', () => {
        const offset = this.getResponseHeader(CLOCK_OFFSET_HEADER);
        if (offset) {
          clock.follow(Number(offset));
        }
      });
      super.send(body);
    }
  };

  return {isOnline, onChange: online.subscribe, isBusy: () => openRequests > 0};
};
