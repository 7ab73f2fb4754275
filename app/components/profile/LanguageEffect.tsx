import i18next from 'i18next';
import { useLayoutEffect } from 'react';

import { useLanguage } from '@/app/hooks/useLanguage';

/** Applies the language setting, at start-up before the first screen renders. */
export function LanguageEffect() {
  const { language } = useLanguage();
  useLayoutEffect(() => {
    if (i18next.language !== language) void i18next.changeLanguage(language);
  }, [language]);
  return null;
}
