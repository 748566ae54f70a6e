import './pluralRules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { RULES } from '@/game/rules';
import { en } from './en';
import { formatNumber } from './format';
import { fr } from './fr';
import { applyFrenchConventions } from './frenchConventions';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  resources: { en: { translation: en }, fr: { translation: applyFrenchConventions(fr) } },
  // React Native renders strings as text. Every string can use a rule, as in {{MAX_STAGE_POINTS}}.
  interpolation: { escapeValue: false, defaultVariables: RULES },
});

i18n.services.formatter?.add('number', (value: number, language) =>
  formatNumber(value, language === 'fr' ? 'fr' : 'en'),
);
