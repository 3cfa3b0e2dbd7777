import {languages, type Language} from '@dosewren/domain';
import type {i18n as I18n, TFunction} from 'i18next';
import type {Unsubscribe} from '../../shared/ports/clock';
import type {DeviceLocale, LocaleSettings} from '../../shared/ports/device';
import {createTranslator} from './createTranslator';
import {createDateFormatters, type DateFormatters} from './dateFormatters';
import {createTextFormatters, type TextFormatters} from './textFormatters';

export type Formatters = DateFormatters & TextFormatters;

export type Localisation = {
  readonly i18n: I18n;
  readonly t: TFunction;
  /** Replaced when the phone's settings change, as are the next two. */
  readonly format: Formatters;
  readonly language: Language;
  readonly settings: LocaleSettings;
  /** Reads the phone's settings again. */
  refresh(): void;
  onChange(listener: () => void): Unsubscribe;
};

const languageOf = ({languageTag}: LocaleSettings): Language =>
  languages.find(language => language === languageTag.split('-')[0]) ?? 'en';

const createFormatters = (
  settings: LocaleSettings,
  t: TFunction,
): Formatters => ({
  ...createDateFormatters(settings, t),
  ...createTextFormatters(settings, t),
});

export const createLocalisation = (locale: DeviceLocale): Localisation => {
  let settings = locale.read();
  const i18n = createTranslator(languageOf(settings));
  let format = createFormatters(settings, i18n.t);

  return {
    i18n,
    t: i18n.t,
    get format() {
      return format;
    },
    get language() {
      return languageOf(settings);
    },
    get settings() {
      return settings;
    },
    refresh: () => {
      const latest = locale.read();
      if (JSON.stringify(latest) !== JSON.stringify(settings)) {
        settings = latest;
        format = createFormatters(latest, i18n.getFixedT(languageOf(latest)));
        // This tells the listeners even when only the clock or zone changed.
        void i18n.changeLanguage(languageOf(latest));
      }
    },
    onChange: listener => {
      i18n.on('languageChanged', listener);
      return () => i18n.off('languageChanged', listener);
    },
  };
};
