import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deliverMessage } from '@/api/chatMessages';
import type { OutgoingMessage } from '@/game/chatRows';
import { restoreDraft, useIsSending } from '@/stores/chatOutbox';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/Layout';
import { useAnnouncement } from '@/ui/Messages';
import { Text } from '@/ui/Text';
import { Bubble } from './Bubble';

function Failure({ message }: { message: OutgoingMessage }) {
  const { t } = useTranslation();
  const { errorCode = 'unreachable' } = message;
  const reason = errorCode === 'rate_limited' ? t('chat.outgoing.rateLimited') : t(`errors.${errorCode}`);
  const explanation = t('chat.outgoing.failed', { reason });
  useAnnouncement(explanation);
  return (
    <Column align="flex-end" gap="xs" style={styles.failure}>
      <Text role="alert" variant="caption" color="danger" align="right">
        {explanation}
      </Text>
      <Row>
        <Chip icon="edit-2" label={t('chat.outgoing.edit')} onPress={() => restoreDraft(message)} />
        <Chip icon="refresh-cw" label={t('common.retry')} onPress={() => void deliverMessage(message)} />
      </Row>
    </Column>
  );
}

export function OutgoingItem({ message }: { message: OutgoingMessage }) {
  const { t } = useTranslation();
  const isSending = useIsSending(message.id);
  return (
    <Column inset align="flex-end" style={styles.item}>
      <Bubble text={message.text} isOwn />
      {isSending ? (
        <Text variant="caption" color="textSecondary">
          {t('chat.outgoing.sending')}
        </Text>
      ) : (
        <Failure message={message} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { marginLeft: MIN_TOUCH_SIZE + spacing.lg, paddingTop: spacing.md },
  failure: { paddingTop: spacing.xs },
});
