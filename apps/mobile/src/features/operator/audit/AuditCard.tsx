import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AuditChange, AuditRecord, ResultChange } from '@/api/schema.generated';
import { useRaceText } from '@/features/races/useRaceText';
import { useFormat } from '@/i18n/useFormat';
import { fonts, spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { LabelRow } from '@/ui/Labels';
import { Column, Divider } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { TextLink } from '@/ui/TextLink';
import { PlacingChange } from '../results/ResultRows';

const COLLAPSED_ROW_COUNT = 3;

function getChangeKind(change: AuditChange) {
  if (change.action !== 'publish_result') return change.action;
  if (change.before?.isProvisional === false) return 'correct_result';
  return change.after.isProvisional ? 'publish_provisional' : 'publish_result';
}

function PlacingChanges({ changes }: { changes: ResultChange[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {(isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT)).map((change) => (
        <PlacingChange key={change.riderId} change={change} />
      ))}
      {changes.length === 0 && <Text>{t('operator.history.samePositions')}</Text>}
      {changes.length > COLLAPSED_ROW_COUNT && (
        <TextLink
          label={
            isExpanded
              ? t('operator.history.showFewer')
              : t('operator.history.showAll', { rowCount: changes.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

function WinnerChanges({ before, after }: Extract<AuditChange, { action: 'enter_jersey_winners' }>) {
  const { t } = useTranslation();
  const jerseys = [...new Set([...before, ...after].map(({ jersey }) => jersey))];
  return jerseys.map((jersey) => {
    const [oldName, newName] = [before, after].map((winners) => {
      const winner = winners.find((candidate) => candidate.jersey === jersey);
      return winner && (winner.riderName ?? t('operator.history.deletedRider'));
    });
    const values = { jersey: t(`races.jerseys.names.${jersey}`), name: newName ?? '–', oldName };
    return (
      <Text key={jersey}>
        {t(
          oldName && oldName !== newName ? 'operator.history.changedWinner' : 'operator.history.winner',
          values,
        )}
      </Text>
    );
  });
}

function ChangeDetails({ change }: { change: AuditChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  switch (change.action) {
    case 'publish_result':
      return <PlacingChanges changes={change.rows} />;
    case 'enter_jersey_winners':
      return <WinnerChanges {...change} />;
    case 'move_deadline':
      return (
        <Text>
          {t('operator.history.deadline', {
            before: formatDate(change.before, 'dateTime'),
            after: formatDate(change.after, 'dateTime'),
          })}
        </Text>
      );
    case 'cancel_stage':
      return <Text>{t('pick.cancelledMessage')}</Text>;
  }
}

export function AuditCard({ record }: { record: AuditRecord }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getStageName } = useRaceText();
  const { id, createdAt, operatorPseudo, raceName, stageNumber, reason, change } = record;
  const kind = getChangeKind(change);
  return (
    <Card isMain={false} style={styles.card}>
      <Column gap="xs">
        <LabelRow
          label={t(`operator.history.kinds.${kind}`)}
          color={kind === 'correct_result' || kind === 'cancel_stage' ? 'danger' : 'accentText'}
        />
        <Text variant="bodyStrong">
          {stageNumber === null ? raceName : `${raceName} · ${getStageName(stageNumber)}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {[
            operatorPseudo ?? t('operator.history.deletedOperator'),
            formatDate(createdAt, 'dayMonthYear'),
            formatDate(createdAt, 'time'),
          ].join(' · ')}
        </Text>
        {reason !== null && <Text style={styles.reason}>{t('operator.history.reason', { reason })}</Text>}
      </Column>
      <Divider />
      <Column gap="xs">
        {/* The list recycles cards, which must not inherit an expanded state. */}
        <ChangeDetails key={id} change={change} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  reason: { fontFamily: fonts.sansItalic },
});
