import {MINUTE, startOfMinute, type Instant} from '@dosewren/domain';
import {QueryClientProvider} from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import type {Runtime} from './createRuntime';

const RuntimeContext = createContext<Runtime | null>(null);
const MinuteContext = createContext<Instant>(0);

const useTickingMinute = ({services: {clock, lifecycle}}: Runtime): Instant => {
  const [ticks, tick] = useReducer((count: number) => count + 1, 0);
  const minute = startOfMinute(clock.now());
  useEffect(
    () => clock.after(minute + MINUTE - clock.now(), tick),
    [clock, minute, ticks],
  );
  // Timers stand still while the app is in the background.
  useEffect(() => lifecycle.onChange(tick), [lifecycle]);
  return minute;
};

type RuntimeProviderProps = {runtime: Runtime; children: ReactNode};

export const RuntimeProvider = ({
  runtime,
  children,
}: RuntimeProviderProps): ReactElement => (
  <RuntimeContext value={runtime}>
    <StoreProvider store={runtime.store}>
      <QueryClientProvider client={runtime.queryClient}>
        <MinuteContext value={useTickingMinute(runtime)}>
          {children}
        </MinuteContext>
      </QueryClientProvider>
    </StoreProvider>
  </RuntimeContext>
);

export const useRuntime = (): Runtime => {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime needs a RuntimeProvider above it.');
  }
  return runtime;
};

/** The start of this minute. For the exact time of a tap, ask the clock. */
export const useNow = (): Instant => useContext(MinuteContext);
