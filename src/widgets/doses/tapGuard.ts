import {createContext, useCallback, useContext, useState} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import {useServices} from '../../shared/ports/ServicesContext';
import {DOUBLE_TAP_MS} from '../../shared/ui/DoubleTapShield';

type TapGuard = {
  isRaised: boolean;
  /** Resolves when taps count again. */
  raise(): Promise<void>;
};

/** Blocks a whole dose list after an answer, because its rows can shift then. */
export const useTapGuard = (): TapGuard => {
  const {clock} = useServices();
  const [raised, setRaised] = useState(0);
  const raise = useCallback(async () => {
    setRaised(count => count + 1);
    await new Promise<void>(resolve => clock.after(DOUBLE_TAP_MS, resolve));
    setRaised(count => count - 1);
  }, [clock]);
  return {isRaised: raised > 0, raise};
};

export const TapGuardContext = createContext(false);

/** For a scroll view's content, which then still scrolls while it takes no taps. */
export const useGuardedStyle = (): ViewStyle | undefined =>
  useContext(TapGuardContext) ? styles.guarded : undefined;

const styles = StyleSheet.create({guarded: {pointerEvents: 'none'}});
