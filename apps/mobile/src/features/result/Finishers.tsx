import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStageResult } from '@/api/races';
import type { Stage } from '@/api/schema.generated';
import { QueryFallback } from '@/features/common/QueryFallback';
import { SelectionBib } from '@/features/pick/SelectionBib';
import { openRider } from '@/features/statistics/navigation';
import { ListRow, RowText } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

export function Finishers({ stage: { id, raceId, pick } }: { stage: Stage }) {
  const { t } = useTranslation();
  const resultQuery = useStageResult(id);
  return (
    <View>
      {!resultQuery.data && <QueryFallback query={resultQuery} />}
      {resultQuery.data?.finishers.map(({ position, rider }) => {
        const isPicked =
          rider.id === pick?.riderId || (rider.team.id === pick?.teamId && position === pick.position);
        return (
          <ListRow key={rider.id} isHighlighted={isPicked} onPress={() => openRider(rider.id, raceId)}>
            <Text variant="number" style={styles.position}>
              {position}
            </Text>
            <SelectionBib selection={rider} />
            <RowText title={rider.name} subtitle={rider.team.name} />
            {isPicked && (
              <Text variant="label" color="accentText" align="right" style={styles.pickLabel}>
                {t('pick.yourPick')}
              </Text>
            )}
          </ListRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ position: { minWidth: 20 }, pickLabel: { maxWidth: '24%' } });
