import { useState } from 'react';
import { useOperatorStage } from '@/api/operator/stages';
import { FallbackScreen, UnavailableScreen } from '@/features/common/QueryFallback';
import { useRaceText } from '@/features/races/useRaceText';
import { parseDraft } from '@/game/operator/resultDraft';
import { deleteResultDraft, useResultDraft } from '@/stores/resultDrafts';
import { PublicationScreen } from '../common/PublicationScreen';
import { ResultEntry } from './ResultEntry';
import { ResultReview } from './ResultReview';

export function ResultScreen({ stageId }: { stageId: string }) {
  const { getStageName } = useRaceText();
  const stageQuery = useOperatorStage(stageId);
  const draft = useResultDraft(stageId);
  const [step, setStep] = useState<'entry' | 'review' | 'published'>('entry');
  const detail = stageQuery.data;
  if (!detail) return <FallbackScreen query={stageQuery} />;
  if (detail.stage.status === 'cancelled') return <UnavailableScreen code="stage_cancelled" />;

  function handlePublished() {
    setStep('published');
    deleteResultDraft(stageId);
  }

  const label = `${detail.race.name} · ${getStageName(detail.stage.number)}`;
  const parsedDraft = parseDraft(draft);
  if (step === 'published') return <PublicationScreen race={detail.race} label={label} />;
  if (step === 'review' && parsedDraft.status === 'valid') {
    return (
      <ResultReview
        detail={detail}
        draft={draft}
        input={parsedDraft.input}
        onEdit={() => setStep('entry')}
        onPublished={handlePublished}
      />
    );
  }
  return (
    <ResultEntry
      label={label}
      detail={detail}
      draft={draft}
      parsedDraft={parsedDraft}
      onPreview={() => setStep('review')}
    />
  );
}
