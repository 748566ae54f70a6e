import { useEffect } from 'react';
import { useIsOnline } from '@/api/connection';
import { monitorSuspension, useProfile, useUpdateProfile } from '@/api/profile';
import { useFormat } from '@/i18n/useFormat';
import { getSession, setSession } from '@/stores/session';

/** Keeps the device's session in step with the profile, and the profile's language with the app's. */
export function useAccountSync(): void {
  const { data: profile } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();
  const { locale } = useFormat();
  const isOnline = useIsOnline();

  useEffect(() => monitorSuspension(), []);

  useEffect(() => {
    const session = getSession();
    if (profile?.pseudo && session?.userId === profile.id && !session.hasPseudo)
      setSession({ ...session, hasPseudo: true });
  }, [profile]);

  useEffect(() => {
    if (isOnline && profile && profile.locale !== locale && getSession()) updateProfile({ body: { locale } });
  }, [isOnline, profile, locale, updateProfile]);
}
