import { useTranslation } from 'react-i18next';
import { useAdapters } from '@/device/adapters';
import type { DatePickerProps } from '@/device/datePicker';
import { describeTimeZone, formatLocalDate, formatLocalTime, parseLocalDate } from '@/game/localTime';
import { useFormat } from '@/i18n/useFormat';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Layout';

export function DateInput(props: Omit<DatePickerProps, 'displayText'>) {
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormat();
  return (
    <DatePicker
      {...props}
      displayText={formatDate(props.value, props.mode === 'date' ? 'dayMonthYear' : 'time')}
    />
  );
}

interface DeadlineFieldProps {
  /** An ISO 8601 timestamp. */
  deadline: string;
  onChange: (deadline: string) => void;
}

export function DeadlineField({ deadline, onChange }: DeadlineFieldProps) {
  const { t } = useTranslation();
  const value = new Date(deadline);

  /** Drops the seconds, which a picker does not show and may keep. */
  function changeDeadline(date: Date) {
    onChange(parseLocalDate(formatLocalDate(date), formatLocalTime(date)).toISOString());
  }

  return (
    <Field
      label={t('operator.stage.deadline')}
      hint={t('operator.stage.timeZone', { timeZone: describeTimeZone(value) })}
    >
      <Row wrap>
        <DateInput
          mode="date"
          label={t('operator.stage.deadlineDate')}
          value={value}
          onChange={changeDeadline}
        />
        <DateInput
          mode="time"
          label={t('operator.stage.deadlineTime')}
          value={value}
          onChange={changeDeadline}
        />
      </Row>
    </Field>
  );
}
