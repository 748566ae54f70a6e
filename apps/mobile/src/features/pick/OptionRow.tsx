import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { RiderPlacing, Selection } from '@/api/schema.generated';
import { BibLink } from '@/features/riders/BibLink';
import { RecentForm } from '@/features/riders/RecentForm';
import { useRiderText } from '@/features/riders/useRiderText';
import { isEligible } from '@/game/stages';
import type { RiderOption, TeamOption } from '@/game/startList';
import { StatusLabel } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { ListRow, RadioRow, RowText } from '@/ui/ListRow';
import { SelectionBib } from './SelectionBib';

/** On a narrower screen, or with larger text, the form or the abandon goes under the name. */
const MIN_INLINE_DETAIL_WIDTH = 350;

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
  const { width, fontScale } = useWindowDimensions();
  const { selection } = option;
  const isOut = !isEligible(selection, stageNumber);
  const isDetailInline = width / fontScale >= MIN_INLINE_DETAIL_WIDTH;

  function describeOption(): string {
    if (option.kind === 'team') {
      const count = option.riders.filter((rider) => isEligible(rider.selection, stageNumber)).length;
      return t('pick.riderCount', { count });
    }
    if (option.contender) return describeRecord(option.contender);
    return describeAffiliation(selection.team.code, option.nationality);
  }

  const detail = isOut ? (
    <StatusLabel color="danger" label={t('pick.out', { number: selection.abandonedAtStage })} />
  ) : (
    recentPlacings && <RecentForm placings={recentPlacings} />
  );
  const content = (
    <>
      <SelectionBib selection={selection} />
      <Column fill>
        <Row>
          <RowText isStruckOut={isOut} title={selection.name} subtitle={describeOption()} />
        </Row>
        {!isDetailInline && detail}
      </Column>
      {isDetailInline && detail}
    </>
  );
  return (
    <View>
      {isOut ? (
        <ListRow>{content}</ListRow>
      ) : (
        <RadioRow isSelected={isSelected} onPress={() => onSelect(selection)}>
          {content}
        </RadioRow>
      )}
      {option.kind === 'rider' && <BibLink rider={selection} raceId={raceId} />}
    </View>
  );
}
