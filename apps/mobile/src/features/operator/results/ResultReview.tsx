import { useTranslation } from 'react-i18next';
import { useResultPreview } from '@/api/operator/stages';
import type {
  LineFix,
  OperatorStageDetail,
  ResultInput,
  ResultPreview,
  SourceLine,
} from '@/api/schema.generated';
import { useModalItem } from '@/features/common/useModalItem';
import { useRaceText } from '@/features/races/useRaceText';
import { listResultLines, mergeLineFixes, type ResultLine, sortByPosition } from '@/game/operator/lineFixes';
import { planPublication } from '@/game/operator/publication';
import type { ResultDraft } from '@/game/operator/resultDraft';
import { useFormat } from '@/i18n/useFormat';
import { updateResultDraft } from '@/stores/resultDrafts';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { SwitchRow } from '@/ui/SwitchRow';
import { Note, Warning } from '../common/Notes';
import { IgnoredRow, type PreviewContent, PreviewScreen } from '../common/PreviewScreen';
import { LineFixSheet } from './LineFixSheet';
import { PublishButton } from './PublishButton';
import { ChangeRow, ResultRow } from './ResultRows';

/** States what the server assumed, and what publishing does besides placing riders. */
function ResultNotes({
  preview,
  draft,
  onUndoFixes,
}: {
  preview: ResultPreview;
  draft: ResultDraft;
  onUndoFixes: () => void;
}) {
  const { t } = useTranslation();
  const { stage, usesRowOrder, isTeamRanking, isComplete, reinstatedRiders, validationErrors, ignoredLines } =
    preview;
  const fixCount = draft[draft.mode].lineFixes.length;
  const isValid = validationErrors.length === 0;
  return (
    <>
      {usesRowOrder && draft.mode === 'paste' && <Warning message={t('operator.result.rowOrder')} />}
      {isTeamRanking && <Note icon="users" message={t('operator.result.teamRanking')} />}
      {ignoredLines.length > 0 && (
        <Note icon="eye-off" message={t('operator.result.ignoredCount', { count: ignoredLines.length })} />
      )}
      {reinstatedRiders.length > 0 && (
        <Warning
          message={t('operator.result.reinstated', {
            names: reinstatedRiders.map(({ name }) => name).join(', '),
          })}
        />
      )}
      {fixCount > 0 && (
        <Note
          icon="edit-2"
          message={t('operator.result.fixCount', { count: fixCount })}
          trailing={
            <IconButton icon="rotate-ccw" label={t('operator.result.undoFixes')} onPress={onUndoFixes} />
          }
        />
      )}
      {isValid && !isComplete && <Warning message={t('operator.result.incomplete')} />}
      {isValid && isComplete && (
        <SwitchRow
          title={t('operator.result.provisional')}
          subtitle={t('operator.result.provisionalHint')}
          value={draft.isProvisional}
          onValueChange={(isProvisional) => updateResultDraft(stage.id, { isProvisional })}
        />
      )}
    </>
  );
}

interface ResultReviewProps {
  detail: OperatorStageDetail;
  draft: ResultDraft;
  input: ResultInput;
  onEdit: () => void;
  onPublished: () => void;
}

/** The second step of a result: each resolved rider, with fixes made on the line. */
export function ResultReview({
  detail: { race, stage, result },
  draft,
  input,
  onEdit,
  onPublished,
}: ResultReviewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getStageHeading } = useRaceText();
  const previewQuery = useResultPreview(stage.id, input);
  const fixSheet = useModalItem<ResultLine>();
  const { text, lineFixes } = draft[draft.mode];
  const lines = previewQuery.data ? listResultLines(previewQuery.data) : [];

  function setFixes(fixes: LineFix[]) {
    updateResultDraft(stage.id, { [draft.mode]: { text, lineFixes: mergeLineFixes(fixes) } });
  }

  function isFixed({ lineNumber }: SourceLine): boolean {
    return lineFixes.some((fix) => fix.lineNumber === lineNumber);
  }

  function openLine({ lineNumber }: SourceLine) {
    const line = lines.find((candidate) => candidate.lineNumber === lineNumber);
    // A placeholder shows the positions from before the latest fix.
    if (line && !previewQuery.isPlaceholderData) fixSheet.openModal(line);
  }

  function renderIgnoredLine(line: SourceLine) {
    const restoreLine = () => setFixes(lineFixes.filter(({ lineNumber }) => lineNumber !== line.lineNumber));
    return (
      <IgnoredRow
        key={line.lineNumber}
        line={line}
        trailing={
          isFixed(line) && (
            <Chip icon="rotate-ccw" label={t('operator.result.restore')} onPress={restoreLine} />
          )
        }
      />
    );
  }

  function renderContent(preview: ResultPreview): PreviewContent {
    const plan = planPublication(preview, result, draft.isProvisional);
    const hasErrors = preview.validationErrors.length > 0;
    return {
      notes: <ResultNotes preview={preview} draft={draft} onUndoFixes={() => setFixes([])} />,
      sections: [
        {
          label: t('operator.result.changes'),
          rows: hasErrors
            ? []
            : plan.changes.map((change) => <ChangeRow key={`change:${change.riderId}`} change={change} />),
        },
        {
          label: t('operator.result.rows'),
          rows: sortByPosition(preview.rows).map((row) => (
            <ResultRow key={row.riderId} row={row} isFixed={isFixed(row)} onPress={() => openLine(row)} />
          )),
        },
        { label: t('operator.preview.ignored'), rows: preview.ignoredLines.map(renderIgnoredLine) },
      ],
      submitButton: (
        <PublishButton
          stageId={stage.id}
          input={input}
          plan={plan}
          disabled={hasErrors || previewQuery.isFetching}
          onPublished={onPublished}
        />
      ),
    };
  }

  return (
    <PreviewScreen
      race={race}
      title={t('operator.result.previewTitle')}
      subtitle={`${getStageHeading(stage)} · ${formatDate(stage.date, 'weekdayDayMonth')}`}
      query={previewQuery}
      onEdit={onEdit}
      onFixError={openLine}
      renderContent={renderContent}
    >
      <LineFixSheet
        sheet={fixSheet}
        race={race}
        lines={lines}
        isTeamRanking={previewQuery.data?.isTeamRanking ?? false}
        onFix={(fixes) => setFixes([...lineFixes, ...fixes])}
        onStartListChanged={() => void previewQuery.refetch()}
      />
    </PreviewScreen>
  );
}
