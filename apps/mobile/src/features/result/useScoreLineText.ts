import { useTranslation } from 'react-i18next';
import type { ScoreLine } from '@/game/scoreLines';
import { useFormat } from '@/i18n/useFormat';
import type { ColorName } from '@/theme';

export const SCORE_COLORS: Record<ScoreLine['kind'], ColorName> = {
  base: 'textPrimary',
  bonus: 'info',
  malus: 'danger',
  joker: 'accentText',
  adjustment: 'textSecondary',
};

/** Returns a function that gives a line's label, value and colour. */
export function useScoreLineText() {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormat();
  return function describeLine({ kind, labelKey, name, isBlocked, points }: ScoreLine): {
    label: string;
    value: string;
    color: ColorName;
  } {
    const label = t(labelKey, { name });
    if (points === null) return { label, value: '–', color: 'textSecondary' };
    const value = kind === 'base' ? formatNumber(points) : formatSignedNumber(points);
    if (isBlocked) return { label: t('leagues.score.blocked', { label }), value, color: 'textSecondary' };
    return { label, value, color: SCORE_COLORS[kind] };
  };
}
