import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNewBadges, useReportCelebration } from '@/api/badges';
import type { BadgeCode } from '@/api/schema.generated';
import { createThemedStyles, spacing } from '@/theme';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { playSuccessHaptic } from '@/ui/haptics';
import { Column } from '@/ui/Layout';
import { useAnnouncement } from '@/ui/Messages';
import { FadeIn } from '@/ui/FadeIn';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { BadgeMedal } from './BadgeMedal';

/** On any other screen the player may be picking or typing, so the celebration waits. */
const CELEBRATION_PATHS = ['/', '/profile', '/badges'];
const CELEBRATION_DURATION_MS = 8000;

function CelebrationCard({ codes }: { codes: BadgeCode[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { mutate: reportCelebration } = useReportCelebration();
  const [isDismissed, setIsDismissed] = useState(false);
  const [firstCode] = codes;
  const heading = t('statistics.badges.celebration', { count: codes.length });
  const titles = codes.map((code) => t(`statistics.badges.titles.${code}`)).join(', ');
  useAnnouncement(`${heading}. ${titles}`);

  useEffect(() => {
    playSuccessHaptic();
    reportCelebration({ body: { codes } });
    const timer = setTimeout(() => setIsDismissed(true), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [codes, reportCelebration]);

  function openBadges() {
    setIsDismissed(true);
    router.navigate('/badges');
  }

  if (isDismissed || !firstCode) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
      <FadeIn offsetY={-24}>
        <Card style={styles.card}>
          <Touchable onPress={openBadges} style={styles.link}>
            <BadgeMedal isUnlocked code={firstCode} size={60} />
            <Column fill>
              <Text variant="label" color="textOnAccent">
                {heading}
              </Text>
              <Text variant="heading" color="textOnAccent" numberOfLines={2}>
                {titles}
              </Text>
              {codes.length === 1 && (
                <Text variant="caption" color="textOnAccent">
                  {t(`statistics.badges.rules.${firstCode}`)}
                </Text>
              )}
            </Column>
          </Touchable>
          <IconButton
            icon="x"
            color="textOnAccent"
            label={t('common.close')}
            onPress={() => setIsDismissed(true)}
          />
        </Card>
      </FadeIn>
    </View>
  );
}

function NewBadges() {
  const codes = useNewBadges().data?.codes;
  return codes && codes.length > 0 ? <CelebrationCard key={codes.join()} codes={codes} /> : null;
}

/** Shows newly unlocked badges once, in a card that leaves the rest of the screen usable. */
export function BadgeCelebration() {
  return CELEBRATION_PATHS.includes(usePathname()) ? <NewBadges /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    marginHorizontal: spacing.sm,
    padding: 0,
    backgroundColor: colors.accent,
    borderColor: colors.textOnAccent,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
}));
