import { useTranslation } from 'react-i18next';
import type { ScoreLine } from '@/game/scoreLines';
import { Column, Divider } from '@/ui/Layout';
import { SkeletonBlock } from '@/ui/Skeleton';
import { ValueLine } from '@/ui/ValueLine';
import { useScoreLineText } from './useScoreLineText';

export function ScoreTable({ lines, totalPoints }: { lines: ScoreLine[]; totalPoints: number | null }) {
  const { t } = useTranslation();
  const describeLine = useScoreLineText();
  return (
    <Column gap="sm">
      {lines.map((line, index) => (
        <ValueLine key={index} {...describeLine(line)} />
      ))}
      <Divider />
      <ValueLine isTotal label={t('result.total')} value={String(totalPoints)} />
    </Column>
  );
}

/** Reserves the height of a league's table. */
export function ScoreTableSkeleton() {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      <SkeletonBlock height={151} />
    </Column>
  );
}
