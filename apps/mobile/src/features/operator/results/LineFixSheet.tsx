import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateStartEntry } from '@/api/operator/startLists';
import type { LineFix, Race, Selection, ValidationCode } from '@/api/schema.generated';
import { SubmitButton } from '@/features/common/SubmitButton';
import type { ModalItem } from '@/features/common/useModalItem';
import { SelectionBib } from '@/features/pick/SelectionBib';
import { createShiftFixes, type Placing, type ResultLine } from '@/game/operator/lineFixes';
import { SectionHeader } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SourceText } from '../common/PreviewScreen';
import { RecordRow } from '../common/SectionScreen';
import { StartListSearch } from '../common/StartListSearch';
import { getPlacingValues, PlacingForm, type PlacingValues } from './PlacingForm';

/** With these codes, the only candidate is the rider or team that the line already names. */
const IDENTIFIED_CODES: (ValidationCode | undefined)[] = [
  'duplicate_rider',
  'duplicate_team',
  'invalid_position',
  'rider_abandoned',
];

function UnmarkAbandon({
  raceId,
  rider,
  onUnmarked,
}: {
  raceId: string;
  rider: Selection;
  onUnmarked: () => void;
}) {
  const { t } = useTranslation();
  const updateEntry = useUpdateStartEntry(raceId, rider.id);
  return (
    <>
      <Text>{t('operator.result.markedOut', { name: rider.name, number: rider.abandonedAtStage })}</Text>
      <SubmitButton
        label={t('operator.result.unmark')}
        error={updateEntry.error}
        isLoading={updateEntry.isPending}
        onPress={() => updateEntry.mutate({ abandonedAtStage: null }, { onSuccess: onUnmarked })}
      />
    </>
  );
}

interface LineFixSheetProps {
  sheet: ModalItem<ResultLine>;
  race: Race;
  lines: ResultLine[];
  isTeamRanking: boolean;
  onFix: (fixes: LineFix[]) => void;
  onStartListChanged: () => void;
}

interface FixOptionsProps extends LineFixSheetProps {
  line: ResultLine;
  /** A position that was typed and not applied. */
  placingDraft: PlacingValues | undefined;
  onPlacingDraftChange: (draft: PlacingValues | undefined) => void;
}

function FixOptions({
  line,
  placingDraft,
  onPlacingDraftChange,
  sheet,
  race,
  lines,
  isTeamRanking,
  onFix,
  onStartListChanged,
}: FixOptionsProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<'menu' | 'search' | 'placing'>('menu');
  const { lineNumber, code, candidates } = line;
  const suggestions = IDENTIFIED_CODES.includes(code) ? [] : candidates;
  const abandonedRider = code === 'rider_abandoned' ? candidates[0] : undefined;

  function applyFix(fix: Omit<LineFix, 'lineNumber'>, otherFixes: LineFix[] = []) {
    sheet.closeModal();
    onFix([{ lineNumber, ...fix }, ...otherFixes]);
  }

  function applyPlacing(placing: Placing, shouldShiftOthers: boolean) {
    onPlacingDraftChange(undefined);
    applyFix({ placing }, shouldShiftOthers ? createShiftFixes(lines, line, placing) : []);
  }

  function handleUnmarked() {
    sheet.closeModal();
    onStartListChanged();
  }

  if (view === 'placing')
    return (
      <PlacingForm
        initialValues={placingDraft ?? getPlacingValues(line.placing)}
        onChange={onPlacingDraftChange}
        onSubmit={applyPlacing}
      />
    );
  if (view === 'search')
    return (
      <StartListSearch
        raceId={race.id}
        kind={isTeamRanking ? 'team' : 'rider'}
        onSelect={(selectionId) => applyFix({ selectionId })}
      />
    );
  return (
    <>
      <Column inset gap="md">
        <SourceText text={line.text} />
        {abandonedRider && (
          <UnmarkAbandon raceId={race.id} rider={abandonedRider} onUnmarked={handleUnmarked} />
        )}
      </Column>
      {suggestions.length > 0 && <SectionHeader label={t('operator.result.suggestions')} />}
      {suggestions.map((selection) => (
        <RecordRow
          key={selection.id}
          leading={<SelectionBib selection={selection} />}
          title={selection.name}
          subtitle={selection.team.name}
          onPress={() => applyFix({ selectionId: selection.id })}
        />
      ))}
      <SectionHeader label={t('operator.result.fixOptions')} />
      <MenuRow
        icon="search"
        title={
          isTeamRanking
            ? t('operator.result.chooseTeam')
            : t('operator.result.chooseRider', { context: race.category })
        }
        onPress={() => setView('search')}
      />
      <MenuRow icon="hash" title={t('operator.result.changePlacing')} onPress={() => setView('placing')} />
      <MenuRow
        icon="trash-2"
        titleColor="danger"
        title={t('operator.preview.drop')}
        onPress={() => applyFix({ isDropped: true })}
      />
    </>
  );
}

export function LineFixSheet(props: LineFixSheetProps) {
  const { t } = useTranslation();
  const [draftByLineNumber, setDraftByLineNumber] = useState<Partial<Record<number, PlacingValues>>>({});
  const { sheet } = props;
  const line = sheet.item;
  if (!line) return null;
  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.closeModal}
      label={t('operator.preview.line', { lineNumber: line.lineNumber })}
      labelColor={line.code && 'danger'}
      title={line.name ?? t('operator.preview.fixTitle')}
      message={line.code && t(`operator.validation.${line.code}`)}
    >
      <FixOptions
        key={sheet.contentKey}
        {...props}
        line={line}
        placingDraft={draftByLineNumber[line.lineNumber]}
        onPlacingDraftChange={(draft) =>
          setDraftByLineNumber((drafts) => ({ ...drafts, [line.lineNumber]: draft }))
        }
      />
    </Sheet>
  );
}
