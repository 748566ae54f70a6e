import { useEffect, useState } from 'react';
import { startSession } from '@/api/auth';
import { useSessionStore } from '@/stores/session';
import { createThemedStyles } from '@/theme';
import { Row } from '@/ui/Layout';
import { TextLink } from '@/ui/TextLink';
import { previewApiUrl } from './previewApiUrl';

interface TestLogin {
  email: string;
  label: string;
}

async function fetchTestLogins(): Promise<TestLogin[]> {
  const response = await fetch(`${previewApiUrl}/dev/logins`);
  return response.ok ? response.json() : [];
}

async function signInAs({ email }: TestLogin): Promise<void> {
  const response = await fetch(`${previewApiUrl}/dev/sessions`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  startSession(await response.json());
}

/** A strip of one-tap logins under the app, shown while nobody is signed in. */
export function TestLogins() {
  const styles = useStyles();
  const isSignedOut = useSessionStore(({ session }) => session === null);
  const [logins, setLogins] = useState<TestLogin[]>([]);

  useEffect(() => {
    if (isSignedOut) fetchTestLogins().then(setLogins, () => setLogins([]));
  }, [isSignedOut]);

  if (!isSignedOut || logins.length === 0) return null;
  return (
    <Row inset wrap justify="space-around" role="toolbar" aria-label="Test logins" style={styles.strip}>
      {logins.map((login) => (
        <TextLink key={login.email} label={login.label} onPress={() => void signInAs(login)} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    rowGap: 0,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.cardBorder,
  },
}));
