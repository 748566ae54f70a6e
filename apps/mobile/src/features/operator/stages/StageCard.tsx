import { useTranslation } from 'react-i18next';
import type { OperatorStage, Race } from '@/api/schema.generated';
import { useRaceText } from '@/features/races/useRaceText';
import { describeTimeZone } from '@/game/localTime';
import { hasDraftContent } from '@/game/operator/resultDraft';
import { getStageState } from '@/game/operator/stages';
import { useFormat } from '@/i18n/useFormat';
import { useResultDraft } from '@/stores/resultDrafts';
import { useDeadlineClock } from '@/stores/serverClock';
import { StageProfile } from '@/ui/artwork/StageProfile';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LabelRow } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { openResultEntry } from '../common/navigation';
import { StageStateLabel } from './StageStateLabel';

function getResultAction({ hasResult, isProvisional }: OperatorStage, hasDraft: boolean) {
  if (hasDraft) return 'resumeDraft';
  if (!hasResult) return 'enterResult';
  return isProvisional ? 'completeResult' : 'correctResult';
}

/** A stage, its state and, once picks are closed, the way to its result. */
export function StageCard({ race, stage }: { race: Race; stage: OperatorStage }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getStageName, getStageTitle, describeTerrain } = useRaceText();
  const state = getStageState(stage, useDeadlineClock([stage]));
  const action = getResultAction(stage, hasDraftContent(useResultDraft(stage.id)));
  return (
    <Card>
      <Column gap="xs">
        <LabelRow label={`${race.name} · ${getStageName(stage.number)}`} />
        <Text variant="heading">{getStageTitle(stage)}</Text>
        <Text variant="caption" color="textSecondary">
          {`${formatDate(stage.date, 'weekdayDayMonth')} · ${describeTerrain(stage)}`}
        </Text>
      </Column>
      <StageProfile type={stage.type} stageNumber={stage.number} height={72} />
      <Column gap="xs">
        <StageStateLabel state={state} />
        <Text variant="caption" color="textSecondary">
          {state === 'cancelled'
            ? t('pick.cancelledMessage')
            : t(state === 'open' ? 'operator.stage.closesAt' : 'operator.stage.closedAt', {
                date: formatDate(stage.deadline, 'dateTime'),
                timeZone: describeTimeZone(new Date(stage.deadline)),
              })}
        </Text>
      </Column>
      {state !== 'open' && state !== 'cancelled' && (
        <Button label={t(`operator.stage.${action}`)} onPress={() => openResultEntry(stage.id)} />
      )}
    </Card>
  );
}
