import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Column, Row } from '@/ui/Layout';
import { EmptyState } from '@/ui/Messages';
import { SkeletonBlock } from '@/ui/Skeleton';
import { AVATAR_SIZE } from './Bubble';

const BUBBLE_WIDTHS = ['62%', '40%', '70%'] as const;

/** Stands in for the message list. It scrolls, because the keyboard can leave it little room. */
export function PlaceholderArea({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.area}>
      {children}
    </ScrollView>
  );
}

export function ChatSkeleton() {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      fill
      inset
      gap="lg"
      justify="flex-end"
      style={styles.skeleton}
    >
      {BUBBLE_WIDTHS.map((width) => (
        <Row key={width} align="flex-start">
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} />
          <Column fill gap="sm">
            <SkeletonBlock width={96} height={12} />
            <SkeletonBlock width={width} height={40} />
          </Column>
        </Row>
      ))}
      <Row justify="flex-end">
        <SkeletonBlock width="55%" height={40} />
      </Row>
    </Column>
  );
}

export function EmptyChat() {
  const { t } = useTranslation();
  return (
    <PlaceholderArea>
      <EmptyState title={t('chat.empty.title')} message={t('chat.empty.message')} />
    </PlaceholderArea>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
  skeleton: { paddingVertical: spacing.lg },
});
