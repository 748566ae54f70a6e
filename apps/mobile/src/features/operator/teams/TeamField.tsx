import { useTranslation } from 'react-i18next';
import { useTeams } from '@/api/operator/teams';
import type { Category, Team } from '@/api/schema.generated';
import { RiderBib } from '@/ui/artwork/RiderBib';
import type { FieldProps } from '@/ui/Field';
import { LocalChoiceSearch } from '../common/ChoiceSearch';
import { SelectField } from '../common/SelectField';

export function TeamBib({ team }: { team: Pick<Team, 'code' | 'color'> }) {
  return <RiderBib text={team.code} teamColor={team.color} />;
}

interface TeamFieldProps extends Omit<FieldProps, 'label'> {
  category: Category;
  teamId: string;
  onChange: (teamId: string) => void;
}

export function TeamField({ category, teamId, ...props }: TeamFieldProps) {
  const { t } = useTranslation();
  const teamsQuery = useTeams();
  const choices = teamsQuery.data?.teams
    .filter((team) => team.category === category)
    .map((team) => ({
      key: team.id,
      value: team.id,
      title: team.name,
      subtitle: team.lastYear === null ? undefined : t('operator.team.lastRaced', { year: team.lastYear }),
      keywords: team.code,
      leading: <TeamBib team={team} />,
    }));
  const selected = choices?.find(({ key }) => key === teamId);
  return (
    <SelectField
      {...props}
      label={t('operator.team.label')}
      text={selected?.title}
      leading={selected?.leading}
      renderChoices={(selectTeam) => (
        <LocalChoiceSearch
          placeholder={t('operator.team.search')}
          query={teamsQuery}
          choices={choices}
          selectedKey={teamId}
          onSelect={selectTeam}
        />
      )}
    />
  );
}
