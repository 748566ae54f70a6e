import { useState } from 'react';
import { useIsOnline } from '@/api/connection';
import { showErrorNotice } from '@/features/common/showErrorNotice';
import { SwitchRow } from '@/ui/SwitchRow';

interface PreferenceSwitchProps {
  title: string;
  subtitle: string;
  storedValue: boolean;
  saveValue: (value: boolean) => Promise<unknown>;
}

/** A switch whose value is on the server. It moves at once, and moves back if the save fails. */
export function PreferenceSwitch({ title, subtitle, storedValue, saveValue }: PreferenceSwitchProps) {
  const isOnline = useIsOnline();
  const [pendingChange, setPendingChange] = useState<{ value: boolean }>();

  async function changeValue(value: boolean) {
    const change = { value };
    setPendingChange(change);
    await saveValue(value).catch(showErrorNotice);
    setPendingChange((latestChange) => (latestChange === change ? undefined : latestChange));
  }

  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      value={pendingChange?.value ?? storedValue}
      disabled={!isOnline}
      onValueChange={(value) => void changeValue(value)}
    />
  );
}
