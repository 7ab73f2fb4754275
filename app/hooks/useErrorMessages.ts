import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '@/app/api/errors';

/** Translates the codes of validation and API errors. An unknown code gets a general message. */
export function useErrorMessages() {
  const { t } = useTranslation();
  const translateCode = (group: 'validation' | 'errors', code: string): string =>
    t(`${group}.${code}`, { defaultValue: t(`${group}.unknown`) });

  return {
    describeFieldError: (code: string | undefined) => code && translateCode('validation', code),
    describeErrorCode: (code: string) => translateCode('errors', code),
    describeRequestError: (error: unknown) => {
      if (error instanceof NetworkError) return t('errors.network');
      return translateCode('errors', error instanceof ApiError ? error.code : 'unknown');
    },
  };
}
