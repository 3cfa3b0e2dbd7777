import {createContext, useContext, useSyncExternalStore} from 'react';
import type {Formatters, Localisation} from './createLocalisation';

export const LocalisationContext = createContext<Localisation | null>(null);

/** Renders again when the phone's language, clock or zone changes. */
export const useLocalisation = (): Localisation => {
  const localisation = useContext(LocalisationContext);
  if (!localisation) {
    throw new Error('useLocalisation needs a LocalisationContext above it.');
  }
  useSyncExternalStore(localisation.onChange, () => localisation.settings);
  return localisation;
};

export const useFormat = (): Formatters => useLocalisation().format;
