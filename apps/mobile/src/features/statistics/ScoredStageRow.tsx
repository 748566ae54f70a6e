import type { ReactNode } from 'react';
import type { StageReference } from '@/api/schema.generated';
import { openStage } from '@/features/common/navigation';
import { StageThumbnail } from '@/features/races/StageThumbnail';
import { ListRow } from '@/ui/ListRow';

interface ScoredStageRowProps {
  stage: StageReference;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** A row that starts with a stage's number and opens its result. */
export function ScoredStageRow({ stage, isHighlighted, children }: ScoredStageRowProps) {
  return (
    <ListRow isHighlighted={isHighlighted} onPress={() => openStage(stage)}>
      <StageThumbnail stage={stage} />
      {children}
    </ListRow>
  );
}
