import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, MOTION_DURATION_MS, radius, spacing } from '@/theme';
import { Button } from './Button';
import { ErrorText } from './Messages';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  /** Options shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isDestructive,
  isLoading,
  error,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // react-native-modal reads a duration of 0 as "use the default".
  const durationMs = useReducedMotion() ? 1 : MOTION_DURATION_MS;
  return (
    <Modal
      isVisible={isOpen}
      aria-label={title}
      onBackdropPress={onCancel}
      onBackButtonPress={onCancel}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.5}
      statusBarTranslucent
    >
      {/* The modal's own `avoidKeyboard` acts on iOS only. */}
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {children}
          <ErrorText message={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={t('common.cancel')} variant="plain" onPress={onCancel} />
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  dialog: {
    flexGrow: 0,
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.control,
  },
  content: { gap: spacing.md, padding: spacing.page, paddingBottom: spacing.sm },
}));
