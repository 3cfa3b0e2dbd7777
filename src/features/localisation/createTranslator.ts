import 'intl-pluralrules';
import type {Language} from '@dosewren/domain';
import {createInstance, type i18n, type PostProcessorModule} from 'i18next';
import {en} from './en';
import {es} from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

// i18next fills placeholders one at a time, searching the half-filled text, so
// a name holding `{{time}}` would take the time's place. Its syntax characters
// are swapped for two that no stored text may hold until it has finished.
const BRACE = '\u0001';
const DOLLAR = '\u0002';

const maskSyntax = (value: string): string =>
  value.replaceAll('{', BRACE).replaceAll('$', DOLLAR);

const unmaskSyntax: PostProcessorModule = {
  type: 'postProcessor',
  name: 'unmaskSyntax',
  process: text => text.replaceAll(BRACE, '{').replaceAll(DOLLAR, '$'),
};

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
