import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardDialog, type DiscardGuard } from '@/features/common/DiscardGuard';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { SubmitButton } from '@/features/common/SubmitButton';
import { spacing } from '@/theme';
import { PageTitle } from '@/ui/Labels';
import { Column } from '@/ui/Layout';
import { ErrorText } from '@/ui/Messages';
import { ScrollContent } from '@/ui/Scrollables';

interface FormScreenProps {
  label: string;
  title: string;
  subtitle?: string;
  form: { guard: DiscardGuard; hasErrors: boolean; validateFields: () => boolean };
  mutation?: { isPending: boolean; error: unknown };
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  /** Called when every field is valid. */
  onSubmit: () => void;
  /** The fields. */
  children: ReactNode;
  /** Full-width rows under the fields. */
  rows?: ReactNode;
}

export function FormScreen({
  label,
  title,
  subtitle,
  form,
  mutation,
  submitLabel,
  isSubmitDisabled,
  onSubmit,
  children,
  rows,
}: FormScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen label={label}>
      <ScrollContent>
        <PageTitle title={title} subtitle={subtitle} />
        <Column inset gap="lg" style={styles.fields}>
          {children}
        </Column>
        {rows}
      </ScrollContent>
      <ScreenFooter>
        {form.hasErrors && <ErrorText message={t('operator.form.hasErrors')} />}
        <SubmitButton
          label={submitLabel ?? t('common.save')}
          disabled={isSubmitDisabled}
          error={mutation?.error}
          isLoading={mutation?.isPending}
          onPress={() => form.validateFields() && onSubmit()}
        />
      </ScreenFooter>
      <DiscardDialog guard={form.guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { paddingBottom: spacing.md } });
