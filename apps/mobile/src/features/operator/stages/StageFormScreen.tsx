import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperatorRace } from '@/api/operator/races';
import { useCreateStage, useOperatorStage, useUpdateStage } from '@/api/operator/stages';
import type { OperatorStage, Race, StageType } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { formatLocalDate, parseLocalDate } from '@/game/localTime';
import { isDistance, isStageNumber, parseDistance } from '@/game/operator/fields';
import { getStageValues, proposeStageValues, shiftDeadline, type StageValues } from '@/game/operator/stages';
import { RULES } from '@/game/rules';
import { getServerTime, useServerClock } from '@/stores/serverClock';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';
import { TextField } from '@/ui/TextField';
import { ChipField } from '../common/ChipField';
import { DateInput, DeadlineField } from '../common/DateFields';
import { FormScreen } from '../common/FormScreen';
import { useForm } from '../common/useForm';

const STAGE_TYPES: StageType[] = ['flat', 'hilly', 'mountain', 'time_trial', 'team_time_trial'];

interface StageFormProps {
  race: Race;
  /** Undefined for a new stage. */
  stage?: OperatorStage;
  initialValues: StageValues;
}

function StageForm({ race, stage, initialValues }: StageFormProps) {
  const { t } = useTranslation();
  const createStage = useCreateStage(race.id);
  const updateStage = useUpdateStage();
  const form = useForm(initialValues, ({ number, distance }) => ({
    number: isStageNumber(number),
    distance: isDistance(distance),
  }));
  const { values, editValues, getError } = form;
  const isOpen = !stage || stage.status === 'open';
  const isDeadlinePast = useServerClock((time) => Date.parse(values.deadline) <= time);

  function changeDate(pickedDate: Date) {
    const date = formatLocalDate(pickedDate);
    editValues(isOpen ? { date, deadline: shiftDeadline(values, date) } : { date });
  }

  function saveStage() {
    const options = { onSuccess: () => form.closeForm(t('operator.stage.saved')) };
    const details = {
      number: Number(values.number),
      type: values.type,
      date: values.date,
      distanceKm: parseDistance(values.distance),
      startTown: values.startTown.trim() || null,
      finishTown: values.finishTown.trim() || null,
    };
    // An untouched deadline is left out, since another operator may have moved it.
    if (stage) updateStage.mutate({ ...details, id: stage.id, deadline: form.edits.deadline }, options);
    else createStage.mutate({ ...details, deadline: values.deadline }, options);
  }

  return (
    <FormScreen
      label={race.name}
      title={t(stage ? 'operator.stage.edit' : 'operator.stage.add')}
      form={form}
      mutation={stage ? updateStage : createStage}
      onSubmit={saveStage}
    >
      {!isOpen && <Banner icon="lock" message={t('errors.stage_not_open')} />}
      <Row gap="md" align="flex-start">
        {isOpen && (
          <Column fill>
            <TextField
              label={t('operator.stage.number')}
              hint={t('operator.stage.numberHint')}
              error={getError(
                'number',
                t('operator.form.range', { minimum: 0, maximum: RULES.MAX_STAGE_NUMBER }),
              )}
              value={values.number}
              onChangeText={(number) => editValues({ number })}
              keyboardType="number-pad"
            />
          </Column>
        )}
        <Column fill>
          <TextField
            label={t('operator.stage.distance')}
            error={getError(
              'distance',
              t('operator.stage.distanceError', { maximum: RULES.MAX_DISTANCE_KM }),
            )}
            value={values.distance}
            onChangeText={(distance) => editValues({ distance })}
            keyboardType="decimal-pad"
          />
        </Column>
      </Row>
      <ChipField
        label={t('operator.stage.type')}
        options={STAGE_TYPES.map((value) => ({ value, label: t(`races.stageTypes.${value}`) }))}
        selectedValue={values.type}
        onSelect={(type) => editValues({ type })}
      />
      {(['startTown', 'finishTown'] as const).map((name) => (
        <TextField
          key={name}
          label={t(`operator.stage.${name}`)}
          placeholder={t('operator.form.optional')}
          value={values[name]}
          onChangeText={(town) => editValues({ [name]: town })}
          maxLength={RULES.MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ))}
      <Field label={t('operator.stage.date')}>
        <DateInput
          mode="date"
          label={t('operator.stage.date')}
          value={parseLocalDate(values.date)}
          onChange={changeDate}
        />
      </Field>
      {isOpen && (
        <DeadlineField deadline={values.deadline} onChange={(deadline) => editValues({ deadline })} />
      )}
      {!stage && isDeadlinePast && (
        <Banner
          icon="alert-triangle"
          color="danger"
          message={t('operator.stage.pastDeadline', { count: 1 })}
        />
      )}
    </FormScreen>
  );
}

export function NewStageScreen({ raceId }: { raceId: string }) {
  const raceQuery = useOperatorRace(raceId);
  const [openedAt] = useState(getServerTime);
  const race = raceQuery.data;
  if (!race) return <FallbackScreen query={raceQuery} />;
  return <StageForm race={race} initialValues={proposeStageValues(race.stages.at(-1), openedAt)} />;
}

export function EditStageScreen({ stageId }: { stageId: string }) {
  const stageQuery = useOperatorStage(stageId);
  if (!stageQuery.data) return <FallbackScreen query={stageQuery} />;
  const { race, stage } = stageQuery.data;
  return <StageForm race={race} stage={stage} initialValues={getStageValues(stage)} />;
}
