import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorStage, Selection } from '@/api/schema.generated';
import { SelectionBib } from '@/features/pick/SelectionBib';
import { splitList, toggleListItem } from '@/game/operator/resultDraft';
import { isEligible } from '@/game/stages';
import { useFormat } from '@/i18n/useFormat';
import { createThemedStyles, spacing } from '@/theme';
import { playSelectionHaptic } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { ListRow, RowText } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { RiderList } from '../common/RiderList';

interface TapRowProps {
  rider: Selection;
  stageNumber: number;
  /** 0 until the rider is tapped. */
  position: number;
  onPress: () => void;
}

function TapRow({ rider, stageNumber, position, onPress }: TapRowProps) {
  const { t } = useTranslation();
  const { formatOrdinal } = useFormat();
  const styles = useStyles();
  const isOut = !isEligible(rider, stageNumber);
  const isPlaced = position > 0;
  return (
    <ListRow role="checkbox" aria-checked={isPlaced} isHighlighted={isPlaced} onPress={() => onPress()}>
      <SelectionBib selection={rider} />
      <RowText
        title={rider.name}
        isStruckOut={isOut}
        subtitle={isOut ? t('pick.out', { number: rider.abandonedAtStage }) : undefined}
      />
      {isPlaced ? (
        <Text
          variant="number"
          color="textOnAccent"
          align="center"
          aria-label={formatOrdinal(position)}
          style={styles.position}
        >
          {position}
        </Text>
      ) : (
        <Icon name="plus" color="textSecondary" />
      )}
    </ListRow>
  );
}

interface TapEntryProps {
  stage: OperatorStage;
  text: string;
  onChangeText: (text: string) => void;
}

/** Builds a result by tapping riders in finishing order. A second tap takes a rider out. */
export function TapEntry({ stage, text, onChangeText }: TapEntryProps) {
  const [search, setSearch] = useState('');
  const riderIds = splitList(text);

  function toggleRider(riderId: string) {
    playSelectionHaptic();
    onChangeText(toggleListItem(text, riderId));
    setSearch('');
  }

  return (
    <RiderList
      raceId={stage.raceId}
      search={search}
      onSearch={setSearch}
      renderRider={(rider) => (
        <TapRow
          rider={rider}
          stageNumber={stage.number}
          position={riderIds.indexOf(rider.id) + 1}
          onPress={() => toggleRider(rider.id)}
        />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  position: { minWidth: 32, padding: spacing.xs, backgroundColor: colors.accent },
}));
