import { useRef } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from '@/device/datePicker';
import { formatLocalDate, formatLocalTime, parseLocalDate } from '@/game/localTime';
import { FieldButton } from '@/ui/Field';

const HIDDEN_INPUT_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  pointerEvents: 'none',
} as const;

/** Opens the browser's own date or time picker. */
export function PreviewDatePicker({ mode, label, value, displayText, onChange }: DatePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const parts = { date: formatLocalDate(value), time: formatLocalTime(value) };

  function changePart(text: string) {
    if (text === '') return;
    onChange(mode === 'date' ? parseLocalDate(text, parts.time) : parseLocalDate(parts.date, text));
  }

  return (
    <View>
      <FieldButton
        label={label}
        text={displayText}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        onPress={() => inputRef.current?.showPicker()}
      />
      <input
        ref={inputRef}
        type={mode}
        aria-label={label}
        tabIndex={-1}
        value={parts[mode]}
        onChange={({ target }) => changePart(target.value)}
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}
