import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { ErrorText } from '@/ui/Messages';
import { useErrorMessage } from './useErrorMessage';

/** A Button that sends a request. It shows the request's `error`, and offline it is disabled and says why. */
export function SubmitButton({
  error,
  disabled,
  ...props
}: ComponentProps<typeof Button> & { error?: unknown }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const errorMessage = useErrorMessage(error);
  return (
    <Column gap="sm">
      <ErrorText message={isOnline ? errorMessage : t('common.needsConnection')} />
      <Button disabled={disabled || !isOnline} {...props} />
    </Column>
  );
}
