import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { radius, spacing } from '@/theme';
import { Touchable } from './Touchable';

interface BrandButtonProps {
  label: string;
  logo: ReactNode;
  colors: { background: string; border: string; text: string };
  onPress: () => void;
}

/** A sign-in provider's button. Its brand rules, not the theme, set its colours and its plain typeface. */
export function BrandButton({ label, logo, colors, onPress }: BrandButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      {logo}
      <Text style={[styles.label, { color: colors.text }]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1, fontSize: 17, fontWeight: '500' },
});
