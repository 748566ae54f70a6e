import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export const LONG_PRESS_DURATION_MS = 350;

interface LongPressTargetProps {
  /** What a screen reader says in place of the content. */
  label: string;
  onLongPress: () => void;
  children: ReactNode;
}

/** Opens a message's menu on a long press, or on a screen reader's double tap. Links inside stay tappable. */
export function LongPressTarget({ label, onLongPress, children }: LongPressTargetProps) {
  const { t } = useTranslation();
  const gesture = Gesture.LongPress().minDuration(LONG_PRESS_DURATION_MS).runOnJS(true).onStart(onLongPress);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="group"
        aria-label={label}
        accessibilityHint={t('chat.actions.hint')}
        accessibilityActions={[{ name: 'activate' }, { name: 'longpress', label: t('chat.actions.open') }]}
        onAccessibilityAction={onLongPress}
        onAccessibilityTap={onLongPress}
        style={styles.target}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ target: { maxWidth: '100%' } });
