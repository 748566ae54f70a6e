import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';

const NO_VALUE = '–';

/** Formats statistics, which are null without a sample. */
export function useStatisticFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  function formatValue(value: number | null): string {
    return value === null ? NO_VALUE : formatNumber(value);
  }

  /** `share` is from 0 to 1. Only an exact 0 reads "0%". */
  function formatShare(share: number | null): string {
    if (share === null) return NO_VALUE;
    const percentage = Math.round(100 * share);
    return t('statistics.percentage', { percentage: percentage === 0 && share > 0 ? '<1' : percentage });
  }

  return { formatValue, formatShare };
}
