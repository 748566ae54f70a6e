import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PickState } from '@/game/saves';
import { useColors } from '@/theme';
import { RiderBib } from '@/ui/artwork/RiderBib';
import { Column, Row } from '@/ui/Layout';
import { RowText } from '@/ui/ListRow';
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
      <RowText
        title={selection.name}
        subtitle={selection.kind === 'team' ? t('pick.teamPick') : selection.team.name}
      />
      <Column style={styles.status}>
        <SaveStatus status={status} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { maxWidth: '36%' } });
