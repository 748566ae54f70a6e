import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PickState } from '@/game/saves';
import { useColors } from '@/theme';
import { RiderBib } from '@/ui/artwork/RiderBib';
import { Column, Row } from '@/ui/Layout';
import { RowText } from '@/ui/ListRow';
import { Text } from '@/ui/Text';
import { SaveStatus } from './SaveStatus';
import { SelectionBib } from './SelectionBib';

export function PickSummary({
  pickState: { status, selection },
  isOpen,
}: {
  pickState: PickState;
  isOpen: boolean;
}) {
  const { t } = useTranslation();
  const colors = useColors();
  if (status === 'none') {
    return (
      <Row gap="md">
        <Column aria-hidden>
          <RiderBib text="?" teamColor={colors.textSecondary} />
        </Column>
        <RowText
          title={t(isOpen ? 'pick.none' : 'pick.missed')}
          titleColor="danger"
          subtitle={t('pick.noneCost')}
        />
      </Row>
    );
  }
  return (
    <Row accessible gap="md">
      <SelectionBib selection={selection} />
      <Column fill>
        <Row wrap justify="space-between" style={styles.firstLine}>
          <Text variant="bodyStrong">{selection.name}</Text>
          <SaveStatus status={status} />
        </Row>
        {status === 'queued' && isOpen ? (
          <Text variant="caption" color="textSecondary">
            {t('pick.queuedHint')}
          </Text>
        ) : (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {selection.kind === 'team' ? t('pick.teamPick') : selection.team.name}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ firstLine: { rowGap: 0 } });
