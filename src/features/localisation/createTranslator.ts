import 'intl-pluralrules';
import {maskSyntax, unmaskSyntax, type Language} from '@dosewren/domain';
import {createInstance, type i18n} from 'i18next';
import {en} from './en';
import {es} from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const createTranslator = (language: Language): i18n => {
  const translator = createInstance();
  void translator.use(unmaskSyntax).init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, es: {translation: es}},
    initAsync: false,
    interpolation: {escape: maskSyntax},
    postProcess: unmaskSyntax.name,
  });
  return translator;
};
