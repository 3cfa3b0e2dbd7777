import {
  maskSyntax,
  unmaskSyntax,
  type Language,
  type TextKeyOf,
} from '@dosewren/domain';
import {createInstance} from 'i18next';
import {en} from './en';
import {es} from './es';

// i18next's own key types are global, and the app's texts have taken them.
export type Translate = (
  key: TextKeyOf<typeof en>,
  values?: Record<string, unknown>,
) => string;

const i18n = createInstance();
void i18n.use(unmaskSyntax).init({
  resources: {en: {translation: en}, es: {translation: es}},
  fallbackLng: 'en',
  initAsync: false,
  interpolation: {escape: maskSyntax},
  postProcess: unmaskSyntax.name,
});

export const translatorFor = (language: Language): Translate =>
  i18n.getFixedT(language) as Translate;
