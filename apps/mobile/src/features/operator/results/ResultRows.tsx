import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ResultChange, Selection } from '@/api/schema.generated';
import { SelectionBib } from '@/features/pick/SelectionBib';
import type { Placing } from '@/game/operator/lineFixes';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { ListRow, RowText } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

/** Returns "12" or "DNF", or a dash for a rider who is not in the result. */
function usePlacingText(placing: Placing | null): string {
  const { t } = useTranslation();
  if (!placing) return '–';
  return placing.status === 'finished'
    ? String(placing.position)
    : t(`operator.result.statusCodes.${placing.status}`);
}

interface ResultRowProps {
  row: Placing & { rider: Selection };
  isFixed?: boolean;
  onPress?: () => void;
}

export function ResultRow({ row, isFixed, onPress }: ResultRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow isHighlighted={isFixed} onPress={onPress}>
      <Text variant="number" color={row.position === null ? 'danger' : 'textPrimary'} style={styles.placing}>
        {usePlacingText(row)}
      </Text>
      <SelectionBib selection={row.rider} />
      <RowText
        title={row.rider.name}
        subtitle={isFixed ? `${t('operator.result.fixed')} · ${row.rider.team.name}` : row.rider.team.name}
      />
      {onPress && <Icon name="more-horizontal" color="textSecondary" />}
    </ListRow>
  );
}

/** A rider's placing before and after a correction. */
export function PlacingChange({ change }: { change: ResultChange }) {
  const { t } = useTranslation();
  const name = change.riderName ?? t('operator.history.deletedRider');
  const before = usePlacingText(change.before);
  const after = usePlacingText(change.after);
  return (
    <Row accessible role="group" aria-label={t('operator.result.change', { name, before, after })}>
      <Column fill>
        <Text>{name}</Text>
      </Column>
      <Text variant="number" color="textSecondary">
        {before}
      </Text>
      <Icon name="arrow-right" size={14} color="textSecondary" />
      <Text variant="number" align="right" style={styles.placing}>
        {after}
      </Text>
    </Row>
  );
}

export function ChangeRow({ change }: { change: ResultChange }) {
  return (
    <ListRow>
      <Column fill>
        <PlacingChange change={change} />
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({ placing: { minWidth: 30 } });
