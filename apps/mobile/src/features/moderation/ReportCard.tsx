import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OpenReport, ReportResolution } from '@/api/schema.generated';
import { Bubble } from '@/features/chat/Bubble';
import { RemoteAvatar } from '@/features/common/RemoteAvatar';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { LabelRow } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { RowText } from '@/ui/ListRow';
import { Text } from '@/ui/Text';

/** Large enough to judge a reported picture. */
const PICTURE_SIZE = 64;

function ReportedContent({ report: { kind, player, league, messageText } }: { report: OpenReport }) {
  const { t } = useTranslation();
  if (kind === 'league' && league)
    return (
      <>
        <Row gap="md">
          <RemoteAvatar name={league.name} imagePath={league.logoUrl} size={PICTURE_SIZE} />
          <RowText
            title={league.name}
            subtitle={player ? t('chat.queue.owner', { pseudo: player.pseudo }) : undefined}
          />
        </Row>
        {league.description !== null && <Text>{league.description}</Text>}
      </>
    );

  const pseudo = player?.pseudo ?? t('chat.formerPlayer');
  return (
    <>
      <Row gap="md">
        <RemoteAvatar
          name={pseudo}
          imagePath={player?.avatarUrl ?? null}
          size={kind === 'player' ? PICTURE_SIZE : undefined}
        />
        <RowText title={pseudo} subtitle={league?.name} />
      </Row>
      {kind === 'message' && (
        <Column align="flex-start">
          <Bubble text={messageText} isOwn={false} />
        </Column>
      )}
    </>
  );
}

interface ReportCardProps {
  report: OpenReport;
  onResolve: (resolution: ReportResolution) => void;
}

export function ReportCard({ report, onResolve }: ReportCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { kind, reportCount, reasons, canSuspend } = report;
  const hasContent = kind !== 'message' || report.messageText !== null;
  const summary = [
    t('chat.queue.reportCount', { count: reportCount }),
    ...reasons.map((reason) => t(`chat.report.reasons.${reason}`)),
  ];

  function renderAction(resolution: ReportResolution) {
    const color = resolution === 'dismiss' ? 'textPrimary' : 'danger';
    return (
      <Chip
        fill
        color={color}
        label={t(`chat.queue.${resolution}.action`)}
        onPress={() => onResolve(resolution)}
      />
    );
  }

  return (
    <Card isMain={false} style={styles.card}>
      <LabelRow
        label={t(`chat.queue.kinds.${kind}`)}
        detail={formatDate(report.firstReportedAt, 'dayMonth')}
      />
      <ReportedContent report={report} />
      <Text variant="caption" color="textSecondary">
        {summary.join(' · ')}
      </Text>
      <Row wrap>
        {renderAction('dismiss')}
        {hasContent && renderAction('remove_content')}
        {canSuspend && renderAction('suspend_account')}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.lg } });
