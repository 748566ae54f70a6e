import { useState } from 'react';
import { useDiscardGuard } from '@/features/common/DiscardGuard';
import { goBack } from '@/features/common/navigation';
import { showNotice } from '@/stores/notices';
import { playErrorHaptic } from '@/ui/haptics';

/**
 * Holds a form's edits over `initialValues`, so that a refetch updates the untouched fields only.
 * `checkFields` returns false for each invalid field.
 */
export function useForm<Values extends object>(
  initialValues: Values,
  checkFields: (values: Values) => Partial<Record<keyof Values, boolean>> = () => ({}),
) {
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const values: Values = { ...initialValues, ...edits };
  const validity = checkFields(values);
  const isValid = Object.values(validity).every(Boolean);
  const isDirty = JSON.stringify(values) !== JSON.stringify(initialValues);
  const guard = useDiscardGuard(isDirty);

  return {
    values,
    edits,
    isDirty,
    guard,
    hasErrors: hasSubmitted && !isValid,
    editValues: (changes: Partial<Values>) => setEdits((previous) => ({ ...previous, ...changes })),
    /** Returns `message` if the field is invalid, from the first submission on. */
    getError: (name: keyof Values, message: string) =>
      hasSubmitted && validity[name] === false ? message : undefined,
    /** Reveals the errors, and returns true if there is none. */
    validateFields(): boolean {
      setHasSubmitted(true);
      if (!isValid) playErrorHaptic();
      return isValid;
    },
    /** Leaves the screen after a save. */
    closeForm(notice: string, navigateAway = goBack): void {
      showNotice('success', notice);
      guard.allowExit();
      navigateAway();
    },
  };
}

export type Form<Values extends object> = ReturnType<typeof useForm<Values>>;
