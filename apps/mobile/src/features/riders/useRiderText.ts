import { useTranslation } from 'react-i18next';
import type { Contender, RiderPlacing } from '@/api/schema.generated';
import { getCountryName } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';

type ResultSummary = Omit<Contender, 'riderId'>;

export function useRiderText() {
  const { t } = useTranslation();
  const { locale } = useFormat();

  /** Returns "UAD · Slovenia". */
  function describeAffiliation(teamLabel: string, nationality: string | null): string {
    return nationality === null ? teamLabel : `${teamLabel} · ${getCountryName(nationality, locale)}`;
  }

  function describeBestResults({ winCount, podiumCount, topTenCount }: ResultSummary): string {
    if (winCount > 0) return t('statistics.form.wins', { count: winCount });
    if (podiumCount > 0) return t('statistics.form.podiums', { count: podiumCount });
    return topTenCount > 0
      ? t('statistics.form.topTens', { count: topTenCount })
      : t('statistics.form.noTopTen');
  }

  /** Returns "2 wins in 5 stages". */
  function describeRecord(summary: ResultSummary): string {
    return t('statistics.form.record', { results: describeBestResults(summary), count: summary.stageCount });
  }

  /** Returns "18", "DNF", or a dash for a rider whom the result does not list. */
  function formatPlacing({ position, status }: RiderPlacing): string {
    if (status === null) return '–';
    return status === 'finished' ? String(position) : t(`statistics.form.statuses.${status}`);
  }

  return { describeAffiliation, describeRecord, formatPlacing };
}
