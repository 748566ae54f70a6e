import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRetryScoring, useScoringProgress } from '@/api/operator/races';
import type { Race } from '@/api/schema.generated';
import { SubmitButton } from '@/features/common/SubmitButton';
import { useFormat } from '@/i18n/useFormat';
import { showNotice } from '@/stores/notices';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { LabelRow } from '@/ui/Labels';
import { Text } from '@/ui/Text';
import { Note } from './Notes';
import { SourceText } from './PreviewScreen';

interface ScoringFailureProps {
  race: Race;
  failedAt: string;
  /** The job's technical error. */
  message?: string;
}

export function ScoringFailure({ race, failedAt, message = '' }: ScoringFailureProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const retryScoring = useRetryScoring(race.id, () => showNotice('success', t('operator.scoring.retried')));
  const { isLive } = useScoringProgress(race.id);
  if (isLive) return null;
  return (
    <Card isMain={false} style={styles.card}>
      <LabelRow color="danger" label={t('operator.scoring.failed')} />
      <Text>
        {t('operator.scoring.failedMessage', { name: race.name, date: formatDate(failedAt, 'dateTime') })}
      </Text>
      <SourceText text={message} />
      <SubmitButton
        variant="danger"
        icon="refresh-cw"
        label={t('common.retry')}
        error={retryScoring.error}
        isLoading={retryScoring.isPending}
        onPress={() => retryScoring.mutate()}
      />
    </Card>
  );
}

/** Shows a race's running or failed scoring, and nothing when its rankings are up to date. */
export function ScoringStatus({ raceId }: { raceId: string }) {
  const { t } = useTranslation();
  const race = useScoringProgress(raceId).raceQuery.data;
  if (!race?.isScoring) return null;
  if (race.scoringFailedAt) return <ScoringFailure race={race} failedAt={race.scoringFailedAt} />;
  return <Note icon="loader" message={t('operator.scoring.running')} />;
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
