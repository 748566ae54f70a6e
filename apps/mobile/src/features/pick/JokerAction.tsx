import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetJoker } from '@/api/joker';
import type { RaceDetail, Stage } from '@/api/schema.generated';
import { SubmitButton } from '@/features/common/SubmitButton';
import { getJokerState } from '@/game/joker';
import { useDeadlineClock } from '@/stores/serverClock';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { playSuccessHaptic } from '@/ui/haptics';
import { Column } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';

/** The joker button of Stage pick, and its sheet. */
export function JokerAction({ race, stage }: { race: RaceDetail; stage: Stage }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setJoker = useSetJoker(race.id);
  const { status, stageNumber } = getJokerState(race.stages, stage, useDeadlineClock(race.stages));

  function closeSheet() {
    setIsSheetOpen(false);
    setJoker.reset();
  }

  function toggleJoker() {
    setJoker.mutate(stage.jokerUsed ? null : stage.id, {
      onSuccess() {
        playSuccessHaptic();
        closeSheet();
      },
    });
  }

  return (
    <>
      <Chip
        fill
        icon={stage.jokerUsed ? 'check' : 'star'}
        color={stage.jokerUsed ? 'accentText' : 'textPrimary'}
        label={t('pick.joker.name')}
        aria-label={t(stage.jokerUsed ? 'pick.joker.played' : 'pick.joker.name')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        label={t('pick.joker.label')}
        title={t(`pick.joker.titles.${status}`)}
        message={t(`pick.joker.messages.${status}`, {
          number: stageNumber,
          context: stageNumber === 0 ? 'prologue' : undefined,
        })}
      >
        <Column inset gap="sm">
          {status === 'spent' ? (
            <Button variant="secondary" label={t('common.close')} onPress={closeSheet} />
          ) : (
            <SubmitButton
              variant={stage.jokerUsed ? 'secondary' : 'primary'}
              label={t(`pick.joker.actions.${status}`)}
              error={setJoker.error}
              isLoading={setJoker.isPending}
              onPress={toggleJoker}
            />
          )}
        </Column>
      </Sheet>
    </>
  );
}
