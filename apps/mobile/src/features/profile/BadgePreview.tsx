import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBadges } from '@/api/badges';
import { BadgeGrid } from '@/features/badges/BadgeGrid';
import { SectionFallback } from '@/features/common/SectionFallback';
import { selectPreviewBadges, splitBadges } from '@/game/badges';
import { Icon } from '@/ui/Icon';
import { SectionHeader, StatusLabel } from '@/ui/Labels';
import { Row } from '@/ui/Layout';
import { Touchable } from '@/ui/Touchable';

export function BadgePreview() {
  const { t } = useTranslation();
  const badgesQuery = useBadges();
  const title = t('statistics.badges.title');
  if (!badgesQuery.data) {
    return (
      <View>
        <SectionHeader label={title} />
        <SectionFallback query={badgesQuery} height={232} />
      </View>
    );
  }

  const { badges } = badgesQuery.data;
  const total = t('statistics.badges.progress', {
    progress: splitBadges(badges).unlockedBadges.length,
    target: badges.length,
  });
  const detail = (
    <Row gap="xs">
      <StatusLabel label={total} />
      <Icon name="chevron-right" size={14} color="textSecondary" />
    </Row>
  );
  return (
    <Touchable aria-label={`${title}, ${total}`} onPress={() => router.push('/badges')}>
      <SectionHeader label={title} detail={detail} />
      <BadgeGrid badges={selectPreviewBadges(badges)} />
    </Touchable>
  );
}
