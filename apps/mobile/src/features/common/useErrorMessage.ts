import { useTranslation } from 'react-i18next';
import { getErrorCode } from '@/api/errors';

/** Returns a query's or a mutation's `error` in the player's words, or undefined when there is none. */
export function useErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  return error ? t(`errors.${getErrorCode(error)}`) : undefined;
}
