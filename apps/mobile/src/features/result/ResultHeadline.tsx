import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Category, Stage } from '@/api/schema.generated';
import { useFormat } from '@/i18n/useFormat';
import { textVariants } from '@/theme';
import { Column } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';
import { FadeIn } from '@/ui/FadeIn';
import { Text } from '@/ui/Text';
import { useResultText } from './useResultText';

export function ResultHeadline({ stage, category }: { stage: Stage; category: Category }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { headline, comparison } = useResultText(stage, category);
  const { playerPoints, correctedAt } = stage;
  return (
    <Column inset gap="md">
      <FadeIn offsetY={16}>
        <Text
          variant="score"
          color="accentText"
          align="center"
          aria-label={t('common.points', { count: playerPoints ?? 0 })}
        >
          {playerPoints}
        </Text>
        <Text role="heading" variant="heading" align="center">
          {headline}
        </Text>
        <Text variant="caption" color="textSecondary" align="center" style={styles.comparison}>
          {comparison}
        </Text>
      </FadeIn>
      {stage.isProvisional && <Banner message={t('result.provisional')} />}
      {correctedAt !== null && (
        <Banner
          icon="edit-3"
          message={t('result.corrected', { date: formatDate(correctedAt, 'dateTime') })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ comparison: { minHeight: textVariants.caption.lineHeight } });
