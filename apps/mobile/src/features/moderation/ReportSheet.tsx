import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateReport } from '@/api/moderation';
import type { ReportKind, ReportReason } from '@/api/schema.generated';
import { SubmitButton } from '@/features/common/SubmitButton';
import { showNotice } from '@/stores/notices';
import { Column } from '@/ui/Layout';
import { RadioRow, RowText } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

const REPORT_REASONS: ReportReason[] = ['harassment', 'hate', 'inappropriate', 'spam', 'other'];

interface ReportFormProps {
  /** `id` is a message id, a user id or a league id. `name` is the author's, the player's or the league's. */
  target: { kind: ReportKind; id: string; name: string };
  onClose: () => void;
}

function ReportForm({ target: { kind, id: targetId }, onClose }: ReportFormProps) {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const [reason, setReason] = useState<ReportReason>();

  function handleSuccess() {
    onClose();
    showNotice('success', t('chat.report.done'));
  }

  function sendReport() {
    if (reason) createReport.mutate({ body: { kind, targetId, reason } }, { onSuccess: handleSuccess });
  }

  return (
    <Column gap="lg">
      <Column role="radiogroup" aria-label={t('chat.report.title')}>
        {REPORT_REASONS.map((value) => (
          <RadioRow key={value} isSelected={value === reason} onPress={() => setReason(value)}>
            <RowText title={t(`chat.report.reasons.${value}`)} />
          </RadioRow>
        ))}
      </Column>
      <Column inset>
        <SubmitButton
          label={t('chat.report.send')}
          disabled={reason === undefined}
          isLoading={createReport.isPending}
          error={createReport.error}
          onPress={sendReport}
        />
      </Column>
    </Column>
  );
}

export function ReportSheet({ target, isOpen, onClose }: ReportFormProps & { isOpen: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      label={t('chat.report.label')}
      title={t('chat.report.title')}
      message={t(`chat.report.messages.${target.kind}`, { name: target.name })}
    >
      <ReportForm target={target} onClose={onClose} />
    </Sheet>
  );
}
