import { useTranslation } from 'react-i18next';
import { calculateRemainingSeconds, getCountdownDisplay, isDeadlineImminent } from '@/game/countdown';
import { useServerClock } from '@/stores/serverClock';
import { Text } from '@/ui/Text';

/** Re-renders its component every second, so only the leaf components of this file use it. */
function useCountdown(deadline: string) {
  const { t } = useTranslation();
  const remainingSeconds = useServerClock((time) => calculateRemainingSeconds(deadline, time));
  const display = getCountdownDisplay(remainingSeconds);
  return {
    text:
      display.kind === 'clock'
        ? display.text
        : t('pick.countdownDays', { days: display.days, hours: display.hours }),
    isImminent: isDeadlineImminent(remainingSeconds),
  };
}

export function Countdown({ deadline }: { deadline: string }) {
  const { text, isImminent } = useCountdown(deadline);
  return (
    <Text role="timer" variant="countdown" color={isImminent ? 'danger' : 'textPrimary'}>
      {text}
    </Text>
  );
}

/** A screen header's label, followed by the time left. */
export function CountdownLabel({ label, deadline }: { label: string; deadline: string }) {
  const { t } = useTranslation();
  const { text, isImminent } = useCountdown(deadline);
  return (
    <Text role="timer" variant="label" align="center" color={isImminent ? 'danger' : 'textSecondary'}>
      {t('pick.closesIn', { label, time: text })}
    </Text>
  );
}
