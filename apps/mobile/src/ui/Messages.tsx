import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { type ColorName, createThemedStyles, radius, spacing, useColors } from '@/theme';
import { StageProfile } from './artwork/StageProfile';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** Has a screen reader say `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** An error beside a field or a button. It renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  );
}

interface BannerProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  trailing?: ReactNode;
}

/** A framed notice. It has no margin of its own. */
export function Banner({ message, icon = 'info', color = 'info', trailing }: BannerProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row style={[styles.banner, Boolean(trailing) && styles.withTrailing, { borderColor: colors[color] }]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" style={styles.bannerText}>
        {message}
      </Text>
      {trailing}
    </Row>
  );
}

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Defaults to a stage profile. */
  artwork?: ReactNode;
  /** The next actions. */
  children?: ReactNode;
}

export function EmptyState({ title, message, artwork, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column inset gap="lg" style={styles.emptyState}>
      <View style={styles.artwork}>
        {artwork ?? <StageProfile type="hilly" stageNumber={3} height={72} />}
      </View>
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Column>
      <Column gap="sm">{children}</Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  withTrailing: { paddingRight: spacing.xs },
  bannerText: { flex: 1, paddingVertical: spacing.sm },
  emptyState: { paddingVertical: spacing.xxl },
  artwork: { width: 180, alignSelf: 'center', alignItems: 'center' },
}));
