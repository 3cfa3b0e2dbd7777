import type {Lifecycle} from '../../../src/shared/ports/device';
import type {Switches} from '../phone/switches';
import {createObservable, type Observable} from './observable';

export type BrowserLifecycle = Lifecycle & {
  /** A user leaves the app to change a system setting, and comes back. */
  leaveAndReturn(): void;
};

export const createLifecycle = (
  switches: Observable<Switches>,
): BrowserLifecycle => {
  const isInFront = (): boolean =>
    switches.get().app === 'foreground' && !document.hidden;
  const foreground = createObservable(isInFront());
  const refresh = (): void => foreground.set(isInFront());
  switches.subscribe(refresh);
  document.addEventListener('visibilitychange', refresh);

  return {
    isForeground: foreground.get,
    onChange: foreground.subscribe,
    leaveAndReturn: () => {
      foreground.set(false);
      refresh();
    },
  };
};
