import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperatorRace, useSaveRace } from '@/api/operator/races';
import type { Category, JerseyKey, Race } from '@/api/schema.generated';
import { goBack } from '@/features/common/navigation';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { useCategoryOptions } from '@/features/races/useCategoryOptions';
import { isFilled, isYear } from '@/game/operator/fields';
import { RULES } from '@/game/rules';
import { useServerClock } from '@/stores/serverClock';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { TextField } from '@/ui/TextField';
import { ChipField } from '../common/ChipField';
import { FormScreen } from '../common/FormScreen';
import { useForm } from '../common/useForm';
import { type JerseyChoice, JerseyField } from './JerseyField';

type RaceFields = Pick<Race, 'name' | 'category' | 'year' | 'jerseys' | 'jerseyColors'>;

const JERSEYS: JerseyKey[] = ['gc', 'points', 'kom', 'youth'];

const NEW_RACE: Omit<RaceFields, 'year' | 'category'> = {
  name: '',
  jerseys: JERSEYS,
  jerseyColors: { gc: 'yellow', points: 'green', kom: 'red_dots', youth: 'white' },
};

function getRaceValues({ name, category, year, jerseys, jerseyColors }: RaceFields) {
  return { name, category, year: String(year), jerseys, jerseyColors };
}

/** Creates a race when `race` is undefined. */
export function RaceFormScreen({
  race,
  initialCategory = 'men',
}: {
  race?: Race;
  initialCategory?: Category;
}) {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const currentYear = useServerClock((time) => new Date(time).getFullYear());
  const saveRace = useSaveRace(race?.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm(
    getRaceValues(race ?? { ...NEW_RACE, category: initialCategory, year: currentYear }),
    ({ name, year }) => ({
      name: isFilled(name),
      year: isYear(year),
    }),
  );
  const { values, editValues, getError } = form;
  const isIrreversible =
    race?.status !== 'upcoming' && race?.jerseys.some((jersey) => !values.jerseys.includes(jersey));

  function changeJersey(jersey: JerseyKey, choice: JerseyChoice) {
    const jerseys = JERSEYS.filter((key) =>
      key === jersey ? choice !== 'none' : values.jerseys.includes(key),
    );
    editValues(
      choice === 'none'
        ? { jerseys }
        : { jerseys, jerseyColors: { ...values.jerseyColors, [jersey]: choice } },
    );
  }

  function handleSaved(createdId: string | undefined) {
    form.closeForm(
      t('operator.race.saved'),
      createdId ? () => router.replace(`/operator/races/${createdId}`) : goBack,
    );
  }

  function submitRace() {
    setIsConfirming(false);
    saveRace.mutate({ ...values, year: Number(values.year) }, { onSuccess: handleSaved });
  }

  return (
    <FormScreen
      label={t('operator.sections.races')}
      title={t(race ? 'operator.race.edit' : 'operator.race.new')}
      form={form}
      mutation={saveRace}
      onSubmit={isIrreversible ? () => setIsConfirming(true) : submitRace}
      rows={
        <ConfirmDialog
          isDestructive
          isOpen={isConfirming}
          title={t('operator.race.removeJersey.question')}
          message={t('operator.race.removeJersey.consequence')}
          confirmLabel={t('operator.race.removeJersey.confirm')}
          onConfirm={submitRace}
          onCancel={() => setIsConfirming(false)}
        />
      }
    >
      <TextField
        label={t('operator.form.name')}
        error={getError('name', t('operator.form.nameError'))}
        value={values.name}
        onChangeText={(name) => editValues({ name })}
        maxLength={RULES.MAX_NAME_LENGTH}
        autoCorrect={false}
      />
      <ChipField
        label={t('operator.form.category')}
        options={categoryOptions}
        selectedValue={values.category}
        onSelect={(category) => editValues({ category })}
      />
      <TextField
        label={t('operator.race.year')}
        error={getError(
          'year',
          t('operator.form.range', { minimum: RULES.MIN_YEAR, maximum: RULES.MAX_YEAR }),
        )}
        value={values.year}
        onChangeText={(year) => editValues({ year })}
        keyboardType="number-pad"
      />
      {JERSEYS.map((jersey) => (
        <JerseyField
          key={jersey}
          jersey={jersey}
          value={values.jerseys.includes(jersey) ? values.jerseyColors[jersey] : 'none'}
          onChange={(choice) => changeJersey(jersey, choice)}
        />
      ))}
    </FormScreen>
  );
}

export function EditRaceScreen({ raceId }: { raceId: string }) {
  const raceQuery = useOperatorRace(raceId);
  return raceQuery.data ? <RaceFormScreen race={raceQuery.data} /> : <FallbackScreen query={raceQuery} />;
}
