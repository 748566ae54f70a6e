import { useTranslation } from 'react-i18next';
import { useAddStartEntry } from '@/api/operator/startLists';
import type { OperatorRider } from '@/api/schema.generated';
import { isBib } from '@/game/operator/fields';
import { FormScreen } from '../common/FormScreen';
import { type LoadedRace, RaceLoader } from '../common/RaceLoader';
import { useForm } from '../common/useForm';
import { TeamField } from '../teams/TeamField';
import { BibField } from './BibField';
import { EntrantField } from './EntrantField';

const EMPTY_ENTRY: { rider: OperatorRider | null; teamId: string; bib: string } = {
  rider: null,
  teamId: '',
  bib: '',
};

function AddEntryForm({ race, startList }: LoadedRace) {
  const { t } = useTranslation();
  const context = race.category;
  const addEntry = useAddStartEntry(race.id);
  const form = useForm(EMPTY_ENTRY, ({ rider, bib }) => ({ rider: rider !== null, bib: isBib(bib) }));
  const { rider, teamId, bib } = form.values;

  function saveEntry() {
    if (!rider) return;
    addEntry.mutate(
      { riderId: rider.id, teamId, bib: Number(bib) },
      { onSuccess: () => form.closeForm(t('operator.startList.saved')) },
    );
  }

  return (
    <FormScreen
      label={race.name}
      title={t('operator.startList.add', { context })}
      form={form}
      mutation={addEntry}
      onSubmit={saveEntry}
    >
      <EntrantField
        race={race}
        startList={startList}
        label={t('pick.rider', { context })}
        error={form.getError('rider', t('operator.form.choiceError'))}
        rider={rider}
        onChange={(chosenRider) => form.editValues({ rider: chosenRider, teamId: chosenRider.team.id })}
      />
      {rider && (
        <TeamField
          category={race.category}
          teamId={teamId}
          onChange={(id) => form.editValues({ teamId: id })}
        />
      )}
      <BibField form={form} />
    </FormScreen>
  );
}

export function AddEntryScreen({ raceId }: { raceId: string }) {
  return <RaceLoader raceId={raceId}>{(data) => <AddEntryForm {...data} />}</RaceLoader>;
}
