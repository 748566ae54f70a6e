import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmitSave } from '@/api/saves';
import type { RaceDetail, Selection, Stage } from '@/api/schema.generated';
import { DiscardDialog, useDiscardGuard } from '@/features/common/DiscardGuard';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { useRaceText } from '@/features/races/useRaceText';
import { TokenAction } from '@/features/tokens/TokenAction';
import { getPickState } from '@/game/saves';
import { formatStageTowns } from '@/game/stages';
import { useQueuedSaves } from '@/stores/saveQueue';
import { getServerTime } from '@/stores/serverClock';
import { MAX_LABEL_SCALE } from '@/theme';
import { playSuccessHaptic } from '@/ui/haptics';
import { Column, Row } from '@/ui/Layout';
import { SegmentedTabs } from '@/ui/SegmentedTabs';
import { Text } from '@/ui/Text';
import { CountdownLabel } from './Countdown';
import { IneligibleWarning } from './IneligibleWarning';
import { JokerAction } from './JokerAction';
import { PickConfirmation } from './PickConfirmation';
import { SaveButton } from './SaveButton';
import { StartListPicker } from './StartListPicker';

export function OpenStage({ race, stage }: { race: RaceDetail; stage: Stage }) {
  const { t } = useTranslation();
  const { getStageName, describeTerrain } = useRaceText();
  const pickState = getPickState(stage, useQueuedSaves());
  const [kind, setKind] = useState(pickState.selection?.kind ?? 'rider');
  const [draft, setDraft] = useState<Selection>();
  const submitSave = useSubmitSave(stage.deadline);
  const guard = useDiscardGuard(draft !== undefined && draft.id !== pickState.selection?.id);
  const isSettled = !draft && (pickState.status === 'saved' || pickState.status === 'queued');

  async function savePick(selection: Selection) {
    const editedAt = new Date(getServerTime()).toISOString();
    const outcome = await submitSave.mutateAsync({
      kind: 'pick',
      raceId: race.id,
      stageId: stage.id,
      selection,
      editedAt,
    });
    if (outcome === 'saved') playSuccessHaptic();
    setDraft((current) => (current === selection ? undefined : current));
  }

  return (
    <Screen label={<CountdownLabel label={getStageName(stage.number)} deadline={stage.deadline} />}>
      <Column inset>
        <Text role="heading" variant="title">
          {t('pick.title')}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {[formatStageTowns(stage), describeTerrain(stage)].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <SegmentedTabs
        tabs={[
          { value: 'rider', label: t(race.category === 'women' ? 'pick.rider_women' : 'pick.rider') },
          { value: 'team', label: t('pick.team') },
        ]}
        selectedValue={kind}
        onSelect={setKind}
      />
      <StartListPicker
        stage={stage}
        kind={kind}
        selectedId={(draft ?? pickState.selection)?.id}
        onSelect={setDraft}
      />
      <ScreenFooter staysBehindKeyboard>
        {!draft && <IneligibleWarning pickState={pickState} />}
        <Row>
          <JokerAction race={race} stage={stage} />
          <TokenAction kind="bonus" stage={stage} />
          <TokenAction kind="malus" stage={stage} />
        </Row>
        {isSettled ? (
          <PickConfirmation race={race} stage={stage} />
        ) : (
          <SaveButton
            selection={draft}
            isSaving={submitSave.isPending}
            onSave={(selection) => void savePick(selection)}
          />
        )}
      </ScreenFooter>
      <DiscardDialog guard={guard} message={t('pick.unsaved', { name: draft?.name })} />
    </Screen>
  );
}
