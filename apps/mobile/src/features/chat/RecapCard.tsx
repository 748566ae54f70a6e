import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChatMessage, Recap } from '@/api/schema.generated';
import { openLeagueStage } from '@/features/leagues/navigation';
import { spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { Column } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { LONG_PRESS_DURATION_MS } from './LongPressTarget';
import { type MessageHandlers, ReactionPills } from './Reactions';
import { useRecapText } from './useRecapText';

interface RecapCardProps extends MessageHandlers {
  message: ChatMessage;
  recap: Recap;
}

/** A tap opens the stage's result, and a long press the reactions. */
export function RecapCard({ message, recap, onReact, onOpenMenu }: RecapCardProps) {
  const { t } = useTranslation();
  const { label, headline, summary, maluses } = useRecapText(recap);
  return (
    <Column style={styles.item}>
      <Touchable
        accessibilityHint={t('chat.recap.hint')}
        accessibilityActions={[{ name: 'longpress', label: t('chat.actions.open') }]}
        onAccessibilityAction={() => onOpenMenu(message)}
        delayLongPress={LONG_PRESS_DURATION_MS}
        onLongPress={() => onOpenMenu(message)}
        onPress={() =>
          openLeagueStage(message.leagueId, { id: recap.stageId, raceId: recap.raceId, status: 'scored' })
        }
      >
        <Card style={styles.card}>
          <Text variant="label" color="accentText" align="center">
            {label}
          </Text>
          <Text variant="heading" align="center">
            {headline}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {summary}
          </Text>
          {maluses !== undefined && (
            <Text variant="caption" color="danger" align="center">
              {maluses}
            </Text>
          )}
        </Card>
      </Touchable>
      <Column inset align="center">
        <ReactionPills message={message} onReact={onReact} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.md },
  card: { gap: 2, paddingVertical: spacing.md },
});
