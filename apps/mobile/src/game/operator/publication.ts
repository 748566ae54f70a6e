import type { OperatorStageDetail, ResultChange, ResultPreview } from '@/api/schema.generated';

export type PublishAction = 'publish' | 'publishProvisional' | 'correct' | 'unchanged';

export interface PublicationPlan {
  action: PublishAction;
  isProvisional: boolean;
  /** The differences from the published result that the operator should check. */
  changes: ResultChange[];
}

/** Works out what publishing `preview` does. Completing a provisional result is not a correction. */
export function planPublication(
  preview: Pick<ResultPreview, 'isComplete' | 'changes'>,
  publishedResult: OperatorStageDetail['result'],
  isMarkedProvisional: boolean,
): PublicationPlan {
  const isProvisional = isMarkedProvisional || !preview.isComplete;
  const changes = preview.changes ?? [];
  if (publishedResult?.isProvisional === isProvisional && preview.changes?.length === 0)
    return { action: 'unchanged', isProvisional, changes };
  if (preview.changes !== null && !publishedResult?.isProvisional)
    return { action: 'correct', isProvisional, changes };
  return {
    action: isProvisional ? 'publishProvisional' : 'publish',
    isProvisional,
    changes: changes.filter(({ before }) => before !== null),
  };
}
