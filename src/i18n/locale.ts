import { createInstance, type TFunction } from 'i18next';

import { en } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Locale {
  language: Language;
  t: TFunction;
  number(value: number): string;
  date(iso: string): string;
  dateTime(iso: string): string;
  /** Gives a sentence its capital, by the language's own rule for i. */
  sentence(text: string): string;
}

const i18next = createInstance();
void i18next.init({
  resources: { en: { translation: en }, tr: { translation: tr } },
  initAsync: false,
  showSupportNotice: false,
  // Text is never parsed as markup, so it must stay as typed.
  interpolation: { escapeValue: false },
});

// British English writes the day first, as Türkiye does.
const TAGS = { tr: 'tr-TR', en: 'en-GB' } as const;

/** A date without a time is that day everywhere, not midnight in Greenwich. */
const toDate = (iso: string): Date => new Date(iso.includes('T') ? iso : `${iso}T12:00:00`);

function createLocale(language: Language): Locale {
  const tag = TAGS[language];
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const numbers = new Intl.NumberFormat(tag, { maximumFractionDigits: 1 });
  const dates = new Intl.DateTimeFormat(tag, day);
  const times = new Intl.DateTimeFormat(tag, { ...day, hour: '2-digit', minute: '2-digit' });
  return {
    language,
    t: i18next.getFixedT(language),
    number: (value) => numbers.format(value),
    date: (iso) => dates.format(toDate(iso)),
    dateTime: (iso) => times.format(toDate(iso)),
    sentence: (text) => text.charAt(0).toLocaleUpperCase(tag) + text.slice(1),
  };
}

const locales: Partial<Record<Language, Locale>> = {};

export function localeFor(language: Language): Locale {
  return (locales[language] ??= createLocale(language));
}

export function languageOf(tag: string | null | undefined): Language {
  return tag?.toLowerCase().startsWith('tr') ? 'tr' : 'en';
}
