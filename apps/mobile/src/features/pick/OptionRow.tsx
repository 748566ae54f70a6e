import { useTranslation } from 'react-i18next';
import type { Selection } from '@/api/schema.generated';
import { isEligible } from '@/game/stages';
import type { RiderOption, TeamOption } from '@/game/startList';
import { getCountryName } from '@/i18n/countries';
import { useFormat } from '@/i18n/useFormat';
import { StatusLabel } from '@/ui/Labels';
import { ListRow, RadioRow, RowText } from '@/ui/ListRow';
import { SelectionBib } from './SelectionBib';

interface OptionRowProps {
  option: RiderOption | TeamOption;
  stageNumber: number;
  isSelected: boolean;
  onSelect: (selection: Selection) => void;
}

export function OptionRow({ option, stageNumber, isSelected, onSelect }: OptionRowProps) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { selection } = option;
  const detail =
    option.kind === 'rider'
      ? option.nationality && getCountryName(option.nationality, locale)
      : t('pick.riderCount', {
          count: option.riders.filter((rider) => isEligible(rider.selection, stageNumber)).length,
        });
  const subtitle = [selection.team.code, detail].filter(Boolean).join(' · ');

  if (!isEligible(selection, stageNumber)) {
    return (
      <ListRow>
        <SelectionBib selection={selection} />
        <RowText isStruckOut title={selection.name} subtitle={subtitle} />
        <StatusLabel color="danger" label={t('pick.out', { number: selection.abandonedAtStage })} />
      </ListRow>
    );
  }
  return (
    <RadioRow isSelected={isSelected} onPress={() => onSelect(selection)}>
      <SelectionBib selection={selection} />
      <RowText title={selection.name} subtitle={subtitle} />
    </RadioRow>
  );
}
