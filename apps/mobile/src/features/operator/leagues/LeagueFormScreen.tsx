import { useTranslation } from 'react-i18next';
import { useCreatePartnerLeague, useOperatorLeague, useUpdatePartnerLeague } from '@/api/operator/leagues';
import type { OperatorLeague, PublicPlayer } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { LeagueDescriptionField, LeagueNameField } from '@/features/leagues/LeagueFields';
import { isValidLeagueName } from '@/game/leagues';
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
      <LeagueNameField
        error={getError('name', t('leagues.form.nameError'))}
        value={values.name}
        onChangeText={(name) => editValues({ name })}
      />
      <LeagueDescriptionField
        value={values.description}
        onChangeText={(description) => editValues({ description })}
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
