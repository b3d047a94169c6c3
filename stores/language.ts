import * as z from 'zod';

import { deviceLanguage, i18n } from '@/lib/i18n';
import { type Language, LANGUAGES } from '@/lib/translations';

import { createStored } from './stored';

/** Null follows the device. */
export const useLanguageChoice = createStored(
  'language',
  z.object({ language: z.enum(LANGUAGES).nullable() }),
  { language: null },
);

useLanguageChoice.subscribe(({ language }) => void i18n.changeLanguage(language ?? deviceLanguage));

export const useLanguage = (): Language =>
  useLanguageChoice(({ language }) => language ?? deviceLanguage);

export const chooseLanguage = (language: Language): void =>
  useLanguageChoice.setState({ language });
