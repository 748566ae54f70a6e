import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRace } from '@/api/races';
import { useSubmitSave } from '@/api/saves';
import type { JerseyKey, RaceDetail, Selection, Stage } from '@/api/schema.generated';
import { DiscardDialog, useDiscardGuard } from '@/features/common/DiscardGuard';
import { goBack } from '@/features/common/navigation';
import { FallbackScreen, UnavailableScreen } from '@/features/common/QueryFallback';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { CountdownLabel } from '@/features/pick/Countdown';
import { SaveButton } from '@/features/pick/SaveButton';
import { StartListPicker } from '@/features/pick/StartListPicker';
import { getJerseyState } from '@/game/saves';
import { areJerseysOpen, findNextOpenStage } from '@/game/stages';
import { useQueuedSaves } from '@/stores/saveQueue';
import { useDeadlineClock } from '@/stores/serverClock';
import { Jersey } from '@/ui/artwork/Jersey';
import { playSuccessHaptic } from '@/ui/haptics';
import { PageTitle } from '@/ui/Labels';
import { EmptyState } from '@/ui/Messages';

function JerseyRiderForm({
  race,
  jersey,
  firstStage,
}: {
  race: RaceDetail;
  jersey: JerseyKey;
  firstStage: Stage;
}) {
  const { t } = useTranslation();
  const { choices } = getJerseyState(race, useQueuedSaves());
  const [rider, setRider] = useState(choices[jersey]);
  const submitSave = useSubmitSave(firstStage.deadline);
  const guard = useDiscardGuard(rider !== undefined && rider.id !== choices[jersey]?.id);

  function saveRider(selection: Selection) {
    submitSave.mutate(
      { kind: 'jerseys', raceId: race.id, choices: { ...choices, [jersey]: selection } },
      {
        onSuccess(outcome) {
          if (outcome === 'rejected') return;
          if (outcome === 'saved') playSuccessHaptic();
          guard.allowExit();
          goBack();
        },
      },
    );
  }

  return (
    <Screen label={<CountdownLabel label={t('races.jerseys.label')} deadline={firstStage.deadline} />}>
      <PageTitle
        title={t(`races.jerseys.names.${jersey}`)}
        trailing={<Jersey color={race.jerseyColors[jersey]} />}
      />
      <StartListPicker
        stage={firstStage}
        kind="rider"
        selectedId={rider?.id}
        onSelect={setRider}
        hasShortlist={false}
      />
      <ScreenFooter staysBehindKeyboard>
        <SaveButton selection={rider} isSaving={submitSave.isPending} onSave={saveRider} />
      </ScreenFooter>
      <DiscardDialog guard={guard} message={t('pick.unsaved', { name: rider?.name })} />
    </Screen>
  );
}

export function JerseyRiderScreen({ raceId, jerseyKey }: { raceId: string; jerseyKey: string }) {
  const { t } = useTranslation();
  const raceQuery = useRace(raceId);
  const race = raceQuery.data;
  const time = useDeadlineClock(race?.stages ?? []);
  if (!race) return <FallbackScreen query={raceQuery} />;

  const jersey = race.jerseys.find((key) => key === jerseyKey);
  const firstStage = findNextOpenStage(race.stages, time);
  if (!jersey) return <UnavailableScreen />;
  if (!areJerseysOpen(race, time)) return <UnavailableScreen code="deadline_passed" />;
  if (firstStage) return <JerseyRiderForm race={race} jersey={jersey} firstStage={firstStage} />;
  return (
    <Screen label={race.name}>
      <EmptyState title={t('races.noStagesTitle')} message={t('races.noStagesMessage')} />
    </Screen>
  );
}
