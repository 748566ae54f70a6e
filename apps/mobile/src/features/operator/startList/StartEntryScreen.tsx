import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRemoveStartEntry, useUpdateStartEntry } from '@/api/operator/startLists';
import type { OperatorRace } from '@/api/schema.generated';
import { useRaceText } from '@/features/races/useRaceText';
import { isBib } from '@/game/operator/fields';
import { findCurrentStageNumber } from '@/game/operator/stages';
import { MenuRow, RadioRow, RowText } from '@/ui/ListRow';
import { ChipField } from '../common/ChipField';
import { ConfirmRow } from '../common/ConfirmRow';
import { FormScreen } from '../common/FormScreen';
import { EntryLoader, type EntryParams, type LoadedEntry } from '../common/RaceLoader';
import { SelectField } from '../common/SelectField';
import { useForm } from '../common/useForm';
import { TeamField } from '../teams/TeamField';
import { BibField } from './BibField';

interface AbandonFieldsProps {
  race: OperatorRace;
  abandonedAtStage: number | null;
  onChange: (abandonedAtStage: number | null) => void;
}

function AbandonFields({ race, abandonedAtStage, onChange }: AbandonFieldsProps) {
  const { t } = useTranslation();
  const { getStageName, getStageHeading } = useRaceText();
  return (
    <>
      <ChipField
        label={t('operator.startList.status')}
        options={(['racing', 'abandoned'] as const).map((value) => ({
          value,
          label: t(`operator.startList.${value}`),
        }))}
        selectedValue={abandonedAtStage === null ? 'racing' : 'abandoned'}
        onSelect={(status) =>
          onChange(status === 'racing' ? null : (abandonedAtStage ?? findCurrentStageNumber(race.stages)))
        }
      />
      {abandonedAtStage !== null && (
        <SelectField
          label={t('operator.startList.outFrom')}
          hint={t('operator.startList.outFromHint')}
          text={getStageName(abandonedAtStage)}
          onChange={onChange}
          renderChoices={(selectStage) =>
            race.stages.map((stage) => (
              <RadioRow
                key={stage.id}
                isSelected={stage.number === abandonedAtStage}
                onPress={() => selectStage(stage.number)}
              >
                <RowText title={getStageHeading(stage)} />
              </RadioRow>
            ))
          }
        />
      )}
    </>
  );
}

function StartEntryForm({ race, entry }: LoadedEntry) {
  const { t } = useTranslation();
  const { riderId, teamId, abandonedAtStage } = entry;
  const context = race.category;
  const updateEntry = useUpdateStartEntry(race.id, riderId);
  const removeEntry = useRemoveStartEntry(race.id, riderId);
  const form = useForm({ bib: String(entry.bib), teamId, abandonedAtStage }, ({ bib }) => ({
    bib: isBib(bib),
  }));
  const { values, editValues } = form;
  const isEntered = !race.withdrawnRiderIds.includes(riderId);

  function saveEntry() {
    const changes = {
      bib: Number(values.bib),
      teamId: values.teamId,
      // Resending a mark that comes from a result would make it manual, and a correction would no longer lift it.
      abandonedAtStage: values.abandonedAtStage === abandonedAtStage ? undefined : values.abandonedAtStage,
    };
    updateEntry.mutate(changes, { onSuccess: () => form.closeForm(t('operator.startList.saved')) });
  }

  const rows = (
    <>
      {isEntered && race.status === 'upcoming' && (
        <MenuRow
          icon="repeat"
          title={t('operator.startList.replace', { context })}
          // The entry is gone after a replacement, so its form must not stay in the stack.
          onPress={() => router.replace(`/operator/races/${race.id}/start-list/${riderId}/replace`)}
        />
      )}
      <MenuRow
        icon="edit-2"
        title={t('operator.startList.editRider')}
        onPress={() => router.push(`/operator/riders/${riderId}`)}
      />
      {isEntered && (
        <ConfirmRow
          icon="user-minus"
          action="removeEntry"
          name={entry.name}
          mutation={removeEntry}
          onDone={form.closeForm}
        />
      )}
    </>
  );
  return (
    <FormScreen
      label={race.name}
      title={entry.name}
      form={form}
      mutation={updateEntry}
      onSubmit={saveEntry}
      rows={rows}
    >
      {(race.stageCount > 0 || abandonedAtStage !== null) && (
        <AbandonFields
          race={race}
          abandonedAtStage={values.abandonedAtStage}
          onChange={(stageNumber) => editValues({ abandonedAtStage: stageNumber })}
        />
      )}
      <BibField form={form} />
      <TeamField
        category={race.category}
        teamId={values.teamId}
        onChange={(id) => editValues({ teamId: id })}
      />
    </FormScreen>
  );
}

export function StartEntryScreen(params: EntryParams) {
  return <EntryLoader {...params}>{(data) => <StartEntryForm {...data} />}</EntryLoader>;
}
