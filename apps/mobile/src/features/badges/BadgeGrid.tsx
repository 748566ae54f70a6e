import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Badge } from '@/api/schema.generated';
import { useFormat } from '@/i18n/useFormat';
import { spacing } from '@/theme';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { BadgeMedal } from './BadgeMedal';

function BadgeTile({
  badge: { code, unlockedAt, progress, target },
  isDetailed,
}: {
  badge: Badge;
  isDetailed: boolean;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const title = t(`statistics.badges.titles.${code}`);
  const rule = t(`statistics.badges.rules.${code}`);
  const isUnlocked = unlockedAt !== null;
  const status = isUnlocked
    ? formatDate(unlockedAt, isDetailed ? 'dayMonthYear' : 'dayMonth')
    : t('statistics.badges.progress', { progress, target });
  const label = t(isUnlocked ? 'statistics.badges.unlockedLabel' : 'statistics.badges.lockedLabel', {
    title,
    status,
    rule,
  });
  return (
    <Column
      accessible
      role="group"
      aria-label={label}
      align="center"
      style={[styles.tile, isDetailed && styles.detailedTile]}
    >
      <BadgeMedal
        code={code}
        isUnlocked={isUnlocked}
        progressRatio={progress / target}
        size={isDetailed ? 80 : undefined}
      />
      <Text variant={isDetailed ? 'bodyStrong' : 'captionStrong'} align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="smallNumber" color={isUnlocked && isDetailed ? 'accentText' : 'textSecondary'}>
        {status}
      </Text>
      {isDetailed && (
        <Text variant="caption" color="textSecondary" align="center">
          {rule}
        </Text>
      )}
    </Column>
  );
}

/** Three badges to a row or, when `isDetailed`, two with their rules. */
export function BadgeGrid({ badges, isDetailed = false }: { badges: Badge[]; isDetailed?: boolean }) {
  return (
    <Row wrap align="flex-start" style={styles.grid}>
      {badges.map((badge) => (
        <BadgeTile key={badge.code} badge={badge} isDetailed={isDetailed} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 0, paddingHorizontal: spacing.lg },
  tile: { width: '33.3%', paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  detailedTile: { width: '50%', paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  title: { marginTop: spacing.xs },
});
