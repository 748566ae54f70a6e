import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDeleteTeam, useSaveTeam, useTeam } from '@/api/operator/teams';
import type { Category, OperatorTeam } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { useCategoryOptions } from '@/features/races/useCategoryOptions';
import { isFilled, isTeamCode, isTeamColor } from '@/game/operator/fields';
import { RULES } from '@/game/rules';
import { artworkColors } from '@/theme';
import { Column, Row } from '@/ui/Layout';
import { MenuRow, RowText } from '@/ui/ListRow';
import { TextField } from '@/ui/TextField';
import { ChipField } from '../common/ChipField';
import { ConfirmRow } from '../common/ConfirmRow';
import { FormScreen } from '../common/FormScreen';
import { useForm } from '../common/useForm';
import { ColorSwatches } from './ColorSwatches';
import { TeamBib } from './TeamField';

function TeamActions({ team, onDeleted }: { team: OperatorTeam; onDeleted: (notice: string) => void }) {
  const { t } = useTranslation();
  const deleteTeam = useDeleteTeam(team.id);
  return (
    <>
      <MenuRow
        icon="users"
        title={t('operator.team.riders')}
        onPress={() => router.push(`/operator/teams/${team.id}/riders`)}
      />
      <ConfirmRow action="deleteTeam" name={team.name} mutation={deleteTeam} onDone={onDeleted} />
    </>
  );
}

/** Creates a team in `category` when `team` is undefined. */
export function TeamFormScreen({ team, category }: { team?: OperatorTeam; category: Category }) {
  const { t } = useTranslation();
  const categoryOptions = useCategoryOptions();
  const saveTeam = useSaveTeam(team?.id);
  const form = useForm(
    { category, name: team?.name ?? '', code: team?.code ?? '', color: team?.color ?? artworkColors.blue },
    ({ name, code, color }) => ({
      name: isFilled(name),
      code: isTeamCode(code),
      color: isTeamColor(color),
    }),
  );
  const { values, editValues, getError } = form;
  const sampleTeam = {
    code: values.code.toUpperCase() || '···',
    color: isTeamColor(values.color) ? values.color : artworkColors.white,
  };

  return (
    <FormScreen
      label={`${t('operator.sections.teams')} · ${t(`races.categories.${values.category}`)}`}
      title={t(team ? 'operator.team.edit' : 'operator.team.new')}
      form={form}
      mutation={saveTeam}
      onSubmit={() => saveTeam.mutate(values, { onSuccess: () => form.closeForm(t('operator.team.saved')) })}
      rows={team && <TeamActions team={team} onDeleted={form.closeForm} />}
    >
      <Row gap="md">
        <TeamBib team={sampleTeam} />
        <RowText title={values.name || t('operator.team.label')} subtitle={t('operator.team.sample')} />
      </Row>
      {!team && (
        <ChipField
          label={t('operator.form.category')}
          options={categoryOptions}
          selectedValue={values.category}
          onSelect={(value) => editValues({ category: value })}
        />
      )}
      <TextField
        label={t('operator.form.name')}
        error={getError('name', t('operator.form.nameError'))}
        value={values.name}
        onChangeText={(name) => editValues({ name })}
        maxLength={RULES.MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Row gap="md" align="flex-start">
        {(['code', 'color'] as const).map((name) => (
          <Column key={name} fill>
            <TextField
              label={t(`operator.team.fields.${name}.label`)}
              hint={t(`operator.team.fields.${name}.rule`)}
              error={getError(name, t(`operator.team.fields.${name}.rule`))}
              value={values[name]}
              onChangeText={(text) => editValues({ [name]: text.trim() })}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </Column>
        ))}
      </Row>
      <ColorSwatches color={values.color} onChange={(color) => editValues({ color })} />
    </FormScreen>
  );
}

export function EditTeamScreen({ teamId }: { teamId: string }) {
  const teamQuery = useTeam(teamId);
  const team = teamQuery.data;
  return team ? (
    <TeamFormScreen team={team} category={team.category} />
  ) : (
    <FallbackScreen query={teamQuery} />
  );
}
