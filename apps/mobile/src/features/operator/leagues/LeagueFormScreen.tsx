import { useTranslation } from 'react-i18next';
import { useCreatePartnerLeague, useOperatorLeague, useUpdatePartnerLeague } from '@/api/operator/leagues';
import type { OperatorLeague, PublicPlayer } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { isValidLeagueName } from '@/game/leagues';
import { RULES } from '@/game/rules';
import { TextField } from '@/ui/TextField';
import { FormScreen } from '../common/FormScreen';
import { useForm } from '../common/useForm';
import { ManagerField } from './ManagerField';

interface LeagueValues {
  name: string;
  description: string;
  manager: PublicPlayer | null;
}

/** Creates a partner league, with its first manager, when `league` is undefined. */
export function LeagueFormScreen({ league }: { league?: OperatorLeague }) {
  const { t } = useTranslation();
  const createLeague = useCreatePartnerLeague();
  const updateLeague = useUpdatePartnerLeague();
  const form = useForm<LeagueValues>(
    { name: league?.name ?? '', description: league?.description ?? '', manager: null },
    ({ name, manager }) => ({
      name: isValidLeagueName(name),
      manager: league !== undefined || manager !== null,
    }),
  );
  const { values, editValues, getError } = form;

  function saveLeague() {
    const options = { onSuccess: () => form.closeForm(t('operator.league.saved')) };
    const fields = { name: values.name, description: values.description.trim() || null };
    if (league) updateLeague.mutate({ ...fields, id: league.id }, options);
    else if (values.manager) createLeague.mutate({ ...fields, managerId: values.manager.userId }, options);
  }

  return (
    <FormScreen
      label={t('operator.sections.leagues')}
      title={t(league ? 'operator.league.edit' : 'leagues.form.createTitle')}
      form={form}
      mutation={league ? updateLeague : createLeague}
      onSubmit={saveLeague}
    >
      <TextField
        label={t('leagues.form.name')}
        hint={t('leagues.form.nameHint')}
        error={getError('name', t('leagues.form.nameError'))}
        value={values.name}
        onChangeText={(name) => editValues({ name })}
      />
      <TextField
        multiline
        label={t('leagues.form.description')}
        hint={t('leagues.form.descriptionHint')}
        value={values.description}
        onChangeText={(description) => editValues({ description })}
        maxLength={RULES.MAX_LEAGUE_DESCRIPTION_LENGTH}
      />
      {!league && (
        <ManagerField
          player={values.manager}
          error={getError('manager', t('operator.form.choiceError'))}
          onChange={(manager) => editValues({ manager })}
        />
      )}
    </FormScreen>
  );
}

export function EditLeagueScreen({ leagueId }: { leagueId: string }) {
  const leagueQuery = useOperatorLeague(leagueId);
  return leagueQuery.data ? (
    <LeagueFormScreen league={leagueQuery.data} />
  ) : (
    <FallbackScreen query={leagueQuery} />
  );
}
