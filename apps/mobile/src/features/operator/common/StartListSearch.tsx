import { useTranslation } from 'react-i18next';
import { useStartList, useTeamOptions } from '@/api/races';
import type { Selection } from '@/api/schema.generated';
import { SelectionBib } from '@/features/pick/SelectionBib';
import { LocalChoiceSearch } from './ChoiceSearch';

/** Returns a race's riders or teams, or undefined until the start list is loaded. */
export function useSelections(raceId: string, kind: Selection['kind'] = 'rider'): Selection[] | undefined {
  const teams = useTeamOptions(raceId).data;
  if (!teams) return undefined;
  return (kind === 'team' ? teams : teams.flatMap(({ riders }) => riders)).map(({ selection }) => selection);
}

interface StartListSearchProps {
  raceId: string;
  kind?: Selection['kind'];
  selectedId?: string;
  onSelect: (selectionId: string) => void;
}

/** Offers every rider or team of a race, those who abandoned included. */
export function StartListSearch({ raceId, kind, selectedId, onSelect }: StartListSearchProps) {
  const { t } = useTranslation();
  const choices = useSelections(raceId, kind)?.map((selection) => ({
    key: selection.id,
    value: selection.id,
    title: selection.name,
    subtitle: selection.kind === 'rider' ? selection.team.name : undefined,
    keywords: `${selection.bib ?? ''} ${selection.team.code}`,
    leading: <SelectionBib selection={selection} />,
  }));
  return (
    <LocalChoiceSearch
      placeholder={t('pick.search')}
      query={useStartList(raceId)}
      choices={choices}
      selectedKey={selectedId}
      onSelect={onSelect}
    />
  );
}
