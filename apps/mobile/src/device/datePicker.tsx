import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { LANGUAGE_TAGS } from '@/i18n/format';
import { useFormat } from '@/i18n/useFormat';
import { useColors } from '@/theme';
import { FieldButton } from '@/ui/Field';
import { Row } from '@/ui/Layout';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  /** `value` in the app's language, for a picker that has no control of its own. */
  displayText: string;
  /** Receives `value` with another day or another time, in the phone's time zone. */
  onChange: (value: Date) => void;
}

/** The compact control shows the value, and opens the system's calendar or wheels. */
function IosDatePicker({ mode, label, value, onChange }: DatePickerProps) {
  return (
    <Row>
      <DateTimePicker
        display="compact"
        mode={mode}
        value={value}
        accessibilityLabel={label}
        locale={LANGUAGE_TAGS[useFormat().locale]}
        accentColor={useColors().accentText}
        onValueChange={(_event, date) => onChange(date)}
      />
    </Row>
  );
}

/** Android's pickers are dialogs. The library's component would reopen them whenever a callback changes. */
function AndroidDatePicker({ mode, label, value, displayText, onChange }: DatePickerProps) {
  function openDialog() {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onValueChange: (_event, date) => onChange(date),
    });
  }
  return (
    <FieldButton
      label={label}
      text={displayText}
      icon={mode === 'date' ? 'calendar' : 'clock'}
      onPress={openDialog}
    />
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
