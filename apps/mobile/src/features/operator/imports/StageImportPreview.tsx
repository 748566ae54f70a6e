import { useTranslation } from 'react-i18next';
import { type StageListInput, useImportStages, useStageListPreview } from '@/api/operator/stages';
import type { Race, StageListPreview, StageListRow, ValidationError } from '@/api/schema.generated';
import { DiscardDialog } from '@/features/common/DiscardGuard';
import { SubmitButton } from '@/features/common/SubmitButton';
import { useModalItem } from '@/features/common/useModalItem';
import { StageSummary } from '@/features/races/StageSummary';
import { getDeviceTimeZone } from '@/game/localTime';
import { useFormat } from '@/i18n/useFormat';
import { useDeadlineClock } from '@/stores/serverClock';
import { ListRow } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { Note, Warning } from '../common/Notes';
import { IgnoredRow, type PreviewContent, PreviewScreen } from '../common/PreviewScreen';
import type { Form } from '../common/useForm';
import { ActionLabel, useActionSummary } from './ActionLabel';
import { LineEditSheet } from './LineEditSheet';

function ImportedStageRow({ row }: { row: StageListRow }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <ListRow>
      <StageSummary stage={row}>
        <Text variant="captionStrong">
          {t('operator.stageImport.closes', {
            date: formatDate(row.deadline, 'dayMonthYear'),
            time: formatDate(row.deadline, 'time'),
          })}
        </Text>
        <ActionLabel action={row.action} />
      </StageSummary>
    </ListRow>
  );
}

interface StageImportPreviewProps {
  race: Race;
  form: Form<Required<StageListInput>>;
  onEdit: () => void;
}

export function StageImportPreview({ race, form, onEdit }: StageImportPreviewProps) {
  const { t } = useTranslation();
  const previewQuery = useStageListPreview(race.id, form.values);
  const importStages = useImportStages(race.id);
  const lineSheet = useModalItem<ValidationError>();
  const time = useDeadlineClock(previewQuery.data?.rows ?? []);

  function renderContent({ rows, validationErrors, ignoredLines }: StageListPreview): PreviewContent {
    const closedCount = rows.filter(
      ({ action, deadline }) => action === 'create' && Date.parse(deadline) <= time,
    ).length;
    return {
      notes: (
        <>
          {closedCount > 0 && <Warning message={t('operator.stage.pastDeadline', { count: closedCount })} />}
          <Note icon="globe" message={t('operator.stage.timeZone', { timeZone: getDeviceTimeZone() })} />
        </>
      ),
      sections: [
        {
          label: t('races.stages'),
          rows: rows.map((row) => <ImportedStageRow key={`row:${row.lineNumber}`} row={row} />),
        },
        {
          label: t('operator.preview.ignored'),
          rows: ignoredLines.map((line) => <IgnoredRow key={line.lineNumber} line={line} />),
        },
      ],
      submitButton: (
        <SubmitButton
          label={t('operator.preview.import')}
          error={importStages.error}
          isLoading={importStages.isPending}
          disabled={validationErrors.length > 0 || previewQuery.isFetching}
          onPress={() =>
            importStages.mutate(form.values, {
              onSuccess: () => form.closeForm(t('operator.stageImport.done')),
            })
          }
        />
      ),
    };
  }

  return (
    <PreviewScreen
      race={race}
      title={t('operator.stageImport.previewTitle')}
      subtitle={useActionSummary(previewQuery.data?.rows)}
      query={previewQuery}
      onEdit={onEdit}
      onFixError={lineSheet.openModal}
      renderContent={renderContent}
    >
      <LineEditSheet
        sheet={lineSheet}

        text={form.values.csv}
        onChangeText={(csv) => form.editValues({ csv })}
      />
      <DiscardDialog guard={form.guard} />
    </PreviewScreen>
  );
}
