import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePublishResult } from '@/api/operator/stages';
import type { ResultInput } from '@/api/schema.generated';
import { MutationDialog } from '@/features/common/MutationDialog';
import { SubmitButton } from '@/features/common/SubmitButton';
import { isFilled } from '@/game/operator/fields';
import type { PublicationPlan } from '@/game/operator/publication';
import { RULES } from '@/game/rules';
import { updateResultDraft, useResultDraft } from '@/stores/resultDrafts';
import { TextField } from '@/ui/TextField';

interface PublishButtonProps {
  stageId: string;
  input: ResultInput;
  plan: PublicationPlan;
  disabled: boolean;
  onPublished: () => void;
}

/** Publishes the previewed result. A correction first asks for its reason. */
export function PublishButton({
  stageId,
  input,
  plan: { action, isProvisional },
  disabled,
  onPublished,
}: PublishButtonProps) {
  const { t } = useTranslation();
  const { reason } = useResultDraft(stageId);
  const publishResult = usePublishResult(stageId);
  const [isAskingReason, setIsAskingReason] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function startPublishing() {
    if (action === 'correct') setIsAskingReason(true);
    else publishResult.mutate({ ...input, isProvisional }, { onSuccess: onPublished });
  }

  function publishCorrection() {
    setHasSubmitted(true);
    if (isFilled(reason))
      publishResult.mutate({ ...input, isProvisional, reason }, { onSuccess: onPublished });
  }

  return (
    <>
      <SubmitButton
        label={t(`operator.result.actions.${action}`)}
        error={isAskingReason ? undefined : publishResult.error}
        isLoading={publishResult.isPending}
        disabled={disabled || action === 'unchanged'}
        onPress={startPublishing}
      />
      <MutationDialog
        isOpen={isAskingReason}
        mutation={publishResult}
        title={t('operator.result.reasonTitle')}
        message={t('operator.result.reasonMessage')}
        confirmLabel={t('operator.result.reasonConfirm')}

        onConfirm={publishCorrection}
        onCancel={() => setIsAskingReason(false)}
      >
        <TextField
          label={t('operator.result.reason')}
          placeholder={t('operator.result.reasonExample')}
          error={hasSubmitted && !isFilled(reason) ? t('operator.result.reasonError') : undefined}
          value={reason}
          onChangeText={(text) => updateResultDraft(stageId, { reason: text })}
          maxLength={RULES.MAX_REASON_LENGTH}
          returnKeyType="done"
        />
      </MutationDialog>
    </>
  );
}
