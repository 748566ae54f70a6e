import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RiderPlacing, Selection } from '@/api/schema.generated';
import { BibLink } from '@/features/riders/BibLink';
import { RecentForm } from '@/features/riders/RecentForm';
import { useRiderText } from '@/features/riders/useRiderText';
import { isEligible } from '@/game/stages';
import type { RiderOption, TeamOption } from '@/game/startList';
import { StatusLabel } from '@/ui/Labels';
import { ListRow, RadioRow, RowText } from '@/ui/ListRow';
import { SelectionBib } from './SelectionBib';

interface OptionRowProps {
  option: RiderOption | TeamOption;
  raceId: string;
  stageNumber: number;
  recentPlacings: RiderPlacing[] | undefined;
  isSelected: boolean;
  onSelect: (selection: Selection) => void;
}

export function OptionRow({
  option,
  raceId,
  stageNumber,
  recentPlacings,
  isSelected,
  onSelect,
}: OptionRowProps) {
  const { t } = useTranslation();
  const { describeAffiliation, describeRecord } = useRiderText();
  const { selection } = option;

  function describeOption(): string {
    if (option.kind === 'team') {
      const count = option.riders.filter((rider) => isEligible(rider.selection, stageNumber)).length;
      return `${selection.team.code} · ${t('pick.riderCount', { count })}`;
    }
    if (option.contender) return describeRecord(option.contender);
    return describeAffiliation(selection.team.code, option.nationality);
  }

  return (
    <View>
      {isEligible(selection, stageNumber) ? (
        <RadioRow isSelected={isSelected} onPress={() => onSelect(selection)}>
          <SelectionBib selection={selection} />
          <RowText title={selection.name} subtitle={describeOption()} />
          {recentPlacings && <RecentForm placings={recentPlacings} />}
        </RadioRow>
      ) : (
        <ListRow>
          <SelectionBib selection={selection} />
          <RowText isStruckOut title={selection.name} subtitle={describeOption()} />
          <StatusLabel color="danger" label={t('pick.out', { number: selection.abandonedAtStage })} />
        </ListRow>
      )}
      {option.kind === 'rider' && <BibLink rider={selection} raceId={raceId} />}
    </View>
  );
}
