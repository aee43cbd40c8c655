import { createFormatters } from './createFormatters.js';
import en from './en.js';
import { formatNumber } from './formatNumber.js';
import kn from './kn.js';

const PLACEHOLDER = /\{(\w+)\}/g;

function createTranslation(language, strings) {
  /** Returns the string for `key`, or for `key.one` when that exists and `values.count` is 1. */
  function t(key, values = {}) {
    const template = (values.count === 1 && strings[`${key}.one`]) || strings[key];
    if (template === undefined) throw new RangeError(`No ${language} string for key ${key}`);
    return template.replace(PLACEHOLDER, (_, name) =>
      typeof values[name] === 'number' ? formatNumber(values[name]) : values[name],
    );
  }
  return { language, t, ...createFormatters(language, t) };
}

export const TRANSLATIONS = { kn: createTranslation('kn', kn), en: createTranslation('en', en) };

/** Crop names are shown in both languages. */
export function getOtherTranslation(language) {
  return language === 'kn' ? TRANSLATIONS.en : TRANSLATIONS.kn;
}
