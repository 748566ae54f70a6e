import { useTranslation } from 'react-i18next';
import type { Stage } from '@/api/schema.generated';
import { getBasePointsKey } from '@/game/pickOutcome';
import { RULES } from '@/game/rules';
import { useFormat } from '@/i18n/useFormat';
import { Card } from '@/ui/Card';
import { LabelRow } from '@/ui/Labels';
import { Divider } from '@/ui/Layout';
import { ValueLine } from '@/ui/ValueLine';

export function PointsBreakdown({ stage }: { stage: Stage }) {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormat();
  const basePoints = stage.pick?.basePoints ?? RULES.MAX_STAGE_POINTS;
  return (
    <Card>
      <LabelRow label={t('result.breakdown')} />
      <ValueLine label={t(getBasePointsKey(stage.pick))} value={String(basePoints)} />
      <ValueLine
        label={t('pick.joker.name')}
        value={stage.jokerUsed ? formatSignedNumber(-basePoints) : '–'}
        color={stage.jokerUsed ? 'accentText' : 'textSecondary'}
      />
      <Divider />
      <ValueLine isTotal label={t('result.total')} value={String(stage.playerPoints)} />
    </Card>
  );
}
