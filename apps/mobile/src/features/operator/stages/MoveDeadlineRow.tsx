import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateStage } from '@/api/operator/stages';
import type { OperatorStage } from '@/api/schema.generated';
import { SubmitButton } from '@/features/common/SubmitButton';
import { showNotice } from '@/stores/notices';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { DeadlineField } from '../common/DateFields';

function DeadlineForm({ stage, onSaved }: { stage: OperatorStage; onSaved: () => void }) {
  const { t } = useTranslation();
  const [deadline, setDeadline] = useState(stage.deadline);
  const updateStage = useUpdateStage();
  return (
    <Column inset gap="md">
      <DeadlineField deadline={deadline} onChange={setDeadline} />
      <SubmitButton
        label={t('common.save')}
        error={updateStage.error}
        isLoading={updateStage.isPending}
        disabled={deadline === stage.deadline}
        onPress={() => updateStage.mutate({ id: stage.id, deadline }, { onSuccess: onSaved })}
      />
    </Column>
  );
}

export function MoveDeadlineRow({ stage }: { stage: OperatorStage }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleSaved() {
    setIsOpen(false);
    showNotice('success', t('operator.stage.deadlineMoved'));
  }

  return (
    <>
      <MenuRow icon="calendar" title={t('operator.stage.moveDeadline')} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('operator.stage.moveDeadline')}
        message={t('operator.stage.moveDeadlineMessage')}
      >
        <DeadlineForm stage={stage} onSaved={handleSaved} />
      </Sheet>
    </>
  );
}
