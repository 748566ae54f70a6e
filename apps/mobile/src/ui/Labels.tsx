import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface LabelRowProps {
  label: string;
  color?: ColorName;
  /** Shown on the right; a string takes the label style. */
  detail?: ReactNode;
}

/** The first line of a card or a sheet. */
export function LabelRow({ label, color = 'accentText', detail }: LabelRowProps) {
  return (
    <Row align="flex-start">
      <Text role="heading" variant="label" color={color} style={styles.fill}>
        {label}
      </Text>
      {typeof detail === 'string' ? (
        <Text variant="label" color="textSecondary">
          {detail}
        </Text>
      ) : (
        detail
      )}
    </Row>
  );
}

/** A LabelRow above a list, with the page margin. */
export function SectionHeader(props: LabelRowProps) {
  return (
    <Column inset style={styles.section}>
      <LabelRow {...props} />
    </Column>
  );
}

interface StatusLabelProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function StatusLabel({ label, icon, color = 'textSecondary' }: StatusLabelProps) {
  return (
    <Row gap="xs" style={styles.shrink}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="label" color={color} style={styles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

interface PageTitleProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageTitle({ title, subtitle, trailing }: PageTitleProps) {
  return (
    <Column inset style={styles.title}>
      <Row wrap justify="space-between" style={styles.titleLine}>
        <Text role="heading" variant="title" style={styles.shrink}>
          {title}
        </Text>
        {trailing}
      </Row>
      {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  section: { paddingTop: spacing.page, paddingBottom: spacing.xs },
  titleLine: { rowGap: 0 },
  title: { paddingBottom: spacing.md },
});
