import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { RaceDetail, Stage } from '@/api/schema.generated';
import { getStagePath, goBack } from '@/features/common/navigation';
import { useRaceText } from '@/features/races/useRaceText';
import { findNextUnpickedStage, getPickState } from '@/game/saves';
import { useQueuedSaves } from '@/stores/saveQueue';
import { useDeadlineClock } from '@/stores/serverClock';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { useAnnouncement } from '@/ui/Messages';
import { FadeIn } from '@/ui/FadeIn';
import { PickSummary } from './PickSummary';

/** Shows the stage's pick and offers the next stage that has none. */
export function PickConfirmation({ race, stage }: { race: RaceDetail; stage: Stage }) {
  const { t } = useTranslation();
  const { getStageName } = useRaceText();
  const saves = useQueuedSaves();
  const pickState = getPickState(stage, saves);
  const nextStage = findNextUnpickedStage(race.stages, stage, saves, useDeadlineClock(race.stages));
  useAnnouncement(
    pickState.status === 'none'
      ? undefined
      : `${pickState.selection.name}, ${t(`pick.statuses.${pickState.status}`)}`,
  );

  return (
    <Column gap="sm">
      <FadeIn key={pickState.status}>
        <PickSummary pickState={pickState} isOpen />
      </FadeIn>
      {nextStage ? (
        <Button
          label={t('pick.next', { stage: getStageName(nextStage.number) })}
          onPress={() => router.replace(getStagePath(nextStage, 'pick'))}
        />
      ) : (
        <Button label={t('common.done')} onPress={goBack} />
      )}
    </Column>
  );
}
