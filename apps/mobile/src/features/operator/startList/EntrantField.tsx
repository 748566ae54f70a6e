import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRiders } from '@/api/operator/riders';
import type { OperatorRider } from '@/api/schema.generated';
import { useSearch } from '@/features/common/useSearch';
import { Chip } from '@/ui/Chip';
import type { FieldProps } from '@/ui/Field';
import { Column, Row } from '@/ui/Layout';
import { ChoiceSearch } from '../common/ChoiceSearch';
import type { LoadedRace } from '../common/RaceLoader';
import { SelectField } from '../common/SelectField';
import { TeamBib } from '../teams/TeamField';

interface EntrantSearchProps extends LoadedRace {
  /** Its riders are offered before any search. */
  teamId?: string;
  rider: OperatorRider | null;
  onChange: (rider: OperatorRider) => void;
}

function EntrantSearch({ race, startList, teamId, rider, onChange }: EntrantSearchProps) {
  const { t } = useTranslation();
  const { term: search, fieldProps } = useSearch();
  const ridersQuery = useRiders({
    category: race.category,
    teamId: search === '' ? teamId : undefined,
    search,
  });
  const enteredIds = startList.entries
    .map(({ riderId }) => riderId)
    .filter((id) => !race.withdrawnRiderIds.includes(id));
  const choices = ridersQuery.data?.pages
    .flatMap(({ riders }) => riders)
    .filter(({ id }) => !enteredIds.includes(id))
    .map((value) => ({
      key: value.id,
      value,
      title: value.name,
      subtitle: value.team.name,
      leading: <TeamBib team={value.team} />,
    }));
  return (
    <ChoiceSearch
      placeholder={t('operator.rider.search')}
      searchField={fieldProps}
      query={ridersQuery}
      choices={choices}
      selectedKey={rider?.id}
      onSelect={onChange}
    />
  );
}

/** Chooses a known rider who is not on the race's start list, or leads to creating one. */
export function EntrantField({ label, error, ...props }: EntrantSearchProps & FieldProps) {
  const { t } = useTranslation();
  const { race, teamId, rider, onChange } = props;
  return (
    <Column gap="sm">
      <SelectField
        label={label}
        error={error}
        text={rider?.name}
        onChange={onChange}
        renderChoices={(selectRider) => <EntrantSearch {...props} onChange={selectRider} />}
      />
      <Row>
        <Chip
          icon="plus"
          label={t('operator.rider.new', { context: race.category })}
          onPress={() =>
            router.push({ pathname: '/operator/riders/new', params: { category: race.category, teamId } })
          }
        />
      </Row>
    </Column>
  );
}
