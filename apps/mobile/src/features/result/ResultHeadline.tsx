import { useTranslation } from 'react-i18next';
import type { Category, Stage } from '@/api/schema.generated';
import { getHeadlineKey } from '@/game/pickOutcome';
import { useFormat } from '@/i18n/useFormat';
import { Column } from '@/ui/Layout';
import { Banner } from '@/ui/Messages';
import { Reveal } from '@/ui/Reveal';
import { Text } from '@/ui/Text';

export function ResultHeadline({ stage, category }: { stage: Stage; category: Category }) {
  const { t } = useTranslation();
  const { formatDate, formatOrdinal } = useFormat();
  const { pick, playerPoints, correctedAt } = stage;
  // In French a team's position reads "1re place".
  const position =
    pick?.position && formatOrdinal(pick.position, category === 'women' || pick.selection.kind === 'team');
  return (
    <Column inset gap="md">
      <Reveal offsetY={16}>
        <Text
          variant="score"
          color="accentText"
          align="center"
          aria-label={t('common.points', { count: playerPoints ?? 0 })}
        >
          {playerPoints}
        </Text>
        <Text role="heading" variant="heading" align="center">
          {t(getHeadlineKey(pick), { name: pick?.selection.shortName, position })}
        </Text>
      </Reveal>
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
