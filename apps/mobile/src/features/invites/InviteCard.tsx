import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { League } from '@/api/schema.generated';
import { showNotice } from '@/stores/notices';
import { spacing } from '@/theme';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { LabelRow } from '@/ui/Labels';
import { Column, Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { useShareInvite } from './useShareInvite';

export function InviteCard({ league }: { league: League }) {
  const { t } = useTranslation();
  const shareInvite = useShareInvite(league);
  // A screen reader would otherwise pronounce the code as a word.
  const spelledCode = Array.from(league.code).join(' ');

  async function copyCode() {
    if (await setStringAsync(league.code)) showNotice('success', t('leagues.invite.copied'));
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Column fill gap="xs">
          <LabelRow label={t('leagues.invite.code')} />
          <Text selectable aria-label={spelledCode} variant="countdown" style={styles.code}>
            {league.code}
          </Text>
        </Column>
        <IconButton icon="copy" label={t('leagues.invite.copy')} onPress={() => void copyCode()} />
      </Row>
      {league.memberCount === 1 && <Text color="textSecondary">{t('leagues.invite.aloneMessage')}</Text>}
      <Button icon="share" label={t('leagues.invite.inviteFriends')} onPress={shareInvite} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md }, code: { letterSpacing: spacing.sm } });
