import { useTranslation } from 'react-i18next';
import { usePlayerSearch } from '@/api/operator/leagues';
import type { PublicPlayer } from '@/api/schema.generated';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useSearch } from '@/features/common/useSearch';
import { ChoiceSearch } from '../common/ChoiceSearch';
import { SelectField } from '../common/SelectField';

interface PlayerFieldProps {
  player: PublicPlayer | null;
  onChange: (player: PublicPlayer) => void;
}

function PlayerSearch({ player, onChange }: PlayerFieldProps) {
  const { t } = useTranslation();
  const { term, fieldProps } = useSearch();
  const playersQuery = usePlayerSearch(term);
  const choices = playersQuery.data?.entries.map((value) => ({
    key: value.userId,
    value,
    title: value.pseudo,
    leading: <RemoteAvatar name={value.pseudo} imagePath={value.avatarUrl} />,
  }));
  return (
    <ChoiceSearch
      placeholder={t('operator.league.playerSearch')}
      searchField={fieldProps}
      query={playersQuery}
      choices={choices}
      selectedKey={player?.userId}
      onSelect={onChange}
    />
  );
}

export function ManagerField({ player, onChange, error }: PlayerFieldProps & { error?: string }) {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('operator.league.newManager')}
      hint={t('operator.league.managerHint')}
      error={error}
      text={player?.pseudo}
      onChange={onChange}
      renderChoices={(selectPlayer) => <PlayerSearch player={player} onChange={selectPlayer} />}
    />
  );
}
