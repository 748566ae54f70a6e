import { useTranslation } from 'react-i18next';
import { useImportStartList, useStartListPreview } from '@/api/operator/startLists';
import type {
  Category,
  Race,
  Selection,
  StartListPreview,
  StartListRow,
  ValidationError,
} from '@/api/schema.generated';
import { DiscardDialog } from '@/features/common/DiscardGuard';
import { SubmitButton } from '@/features/common/SubmitButton';
import { useModalItem } from '@/features/common/useModalItem';
import { SelectionBib } from '@/features/pick/SelectionBib';
import { addRiderChoice, createStartListInput, type StartListDraft } from '@/game/operator/startListDraft';
import { RiderBib } from '@/ui/artwork/RiderBib';
import { ListRow, RowText } from '@/ui/ListRow';
import { SwitchRow } from '@/ui/SwitchRow';
import { Warning } from '../common/Notes';
import { IgnoredRow, type PreviewContent, PreviewScreen } from '../common/PreviewScreen';
import { RecordRow } from '../common/SectionScreen';
import type { Form } from '../common/useForm';
import { ActionLabel, useActionSummary } from './ActionLabel';
import { IdentitySheet } from './IdentitySheet';
import { LineEditSheet } from './LineEditSheet';

function ImportedRiderRow({ row, category }: { row: StartListRow; category: Category }) {
  const { t } = useTranslation();
  const teamName = row.team.isNew
    ? t('operator.startListImport.newTeam', { name: row.team.name })
    : row.team.name;
  const identity = t(row.riderId === null ? 'operator.rider.new' : 'operator.startListImport.known', {
    context: category,
  });
  return (
    <ListRow>
      <RiderBib text={String(row.bib)} teamColor={row.team.color} />
      <RowText title={row.name} subtitle={`${identity} · ${teamName}`} />
      <ActionLabel action={row.action} />
    </ListRow>
  );
}

function UncertainMatchRow({ row, onPress }: { row: StartListRow; onPress: () => void }) {
  const { t } = useTranslation();
  const candidateNames = row.candidates.map(({ name }) => name).join(', ');
  return (
    <RecordRow
      leading={<RiderBib text={String(row.bib)} teamColor={row.team.color} />}
      title={row.name}
      subtitle={
        candidateNames
          ? t('operator.startListImport.maybeKnown', { names: candidateNames })
          : t('operator.startListImport.pastedAs', { name: row.pastedName ?? row.name })
      }
      onPress={onPress}
    />
  );
}

function RemovedRiderRow({ rider }: { rider: Selection }) {
  return (
    <ListRow>
      <SelectionBib selection={rider} />
      <RowText isStruckOut title={rider.name} subtitle={rider.team.name} />
    </ListRow>
  );
}

interface StartListImportPreviewProps {
  race: Race;
  form: Form<StartListDraft>;
  onEdit: () => void;
}

export function StartListImportPreview({ race, form, onEdit }: StartListImportPreviewProps) {
  const { t } = useTranslation();
  const { category } = race;
  const input = createStartListInput(form.values);
  const previewQuery = useStartListPreview(race.id, input);
  const importStartList = useImportStartList(race.id);
  const lineSheet = useModalItem<ValidationError>();
  const identitySheet = useModalItem<StartListRow>();

  function isUncertainMatch({ lineNumber, pastedName, candidates }: StartListRow): boolean {
    return (
      pastedName !== null ||
      candidates.length > 0 ||
      input.riderChoices.some((choice) => choice.lineNumber === lineNumber)
    );
  }

  function fixError(error: ValidationError) {
    const row = previewQuery.data?.rows.find(({ lineNumber }) => lineNumber === error.lineNumber);
    if (row && error.code === 'ambiguous_rider') identitySheet.openModal(row);
    else lineSheet.openModal(error);
  }

  function renderContent({
    rows,
    validationErrors,
    ignoredLines,
    removedRiders,
    nameOrder,
  }: StartListPreview): PreviewContent {
    const isRemovalRefused = removedRiders.length > 0 && race.status !== 'upcoming';
    return {
      notes: (
        <>
          {removedRiders.length > 0 && (
            <Warning
              message={t(
                isRemovalRefused
                  ? 'operator.startListImport.removalRefused'
                  : 'operator.startListImport.removal',
                { count: removedRiders.length },
              )}
            />
          )}
          <SwitchRow
            title={t('operator.startListImport.surnameFirst')}
            subtitle={t('operator.startListImport.surnameFirstHint')}
            value={nameOrder === 'surname_first'}
            onValueChange={(isSurnameFirst) =>
              form.editValues({ nameOrder: isSurnameFirst ? 'surname_first' : 'given_name_first' })
            }
          />
        </>
      ),
      sections: [
        {
          label: t('operator.startListImport.toCheck'),
          rows: rows
            .filter(isUncertainMatch)
            .map((row) => (
              <UncertainMatchRow
                key={`match:${row.lineNumber}`}
                row={row}
                onPress={() => identitySheet.openModal(row)}
              />
            )),
        },
        {
          label: t('operator.startListImport.removed'),
          rows: removedRiders.map((rider) => <RemovedRiderRow key={rider.id} rider={rider} />),
        },
        {
          label: t('operator.startList.title'),
          rows: rows.map((row) => (
            <ImportedRiderRow key={`row:${row.lineNumber}`} row={row} category={category} />
          )),
        },
        {
          label: t('operator.preview.ignored'),
          rows: ignoredLines.map((line) => <IgnoredRow key={line.lineNumber} line={line} />),
        },
      ],
      submitButton: (
        <SubmitButton
          label={t('operator.preview.import')}
          error={importStartList.error}
          isLoading={importStartList.isPending}
          disabled={validationErrors.length > 0 || isRemovalRefused || previewQuery.isFetching}
          onPress={() =>
            importStartList.mutate(input, {
              onSuccess: () => form.closeForm(t('operator.startListImport.done')),
            })
          }
        />
      ),
    };
  }

  return (
    <PreviewScreen
      race={race}
      title={t('operator.startListImport.previewTitle')}
      subtitle={useActionSummary(previewQuery.data?.rows)}
      query={previewQuery}
      onEdit={onEdit}
      onFixError={fixError}
      renderContent={renderContent}
    >
      <LineEditSheet sheet={lineSheet} text={input.csv} onChangeText={(csv) => form.editValues({ csv })} />
      <IdentitySheet
        sheet={identitySheet}
        category={category}
        onChoose={(choice) => form.editValues(addRiderChoice(form.values, choice))}
      />
      <DiscardDialog guard={form.guard} />
    </PreviewScreen>
  );
}
