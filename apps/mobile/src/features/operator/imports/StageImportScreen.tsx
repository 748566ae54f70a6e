import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOperatorRace } from '@/api/operator/races';
import type { Race } from '@/api/schema.generated';
import { FallbackScreen } from '@/features/common/QueryFallback';
import { formatLocalTime, getDeviceTimeZone, parseLocalDate } from '@/game/localTime';
import { isFilled } from '@/game/operator/fields';
import { Field } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { RadioRow, RowText } from '@/ui/ListRow';
import { SwitchRow } from '@/ui/SwitchRow';
import { DateInput } from '../common/DateFields';
import { SelectField } from '../common/SelectField';
import { useForm } from '../common/useForm';
import { ImportForm } from './ImportForm';
import { StageImportPreview } from './StageImportPreview';

/** The time picker needs a day. No clock changes on this one. */
const REFERENCE_DATE = '2030-01-01';

/** Where the professional calendar goes. Hermes cannot list the IANA zones. */
// prettier-ignore
const RACE_TIME_ZONES = [
  'Europe/Paris', 'Europe/London', 'Europe/Athens', 'Europe/Istanbul', 'Africa/Kigali', 'Asia/Dubai',
  'Asia/Shanghai', 'Asia/Tokyo', 'Australia/Adelaide', 'Australia/Melbourne', 'America/Toronto', 'America/Bogota',
];

function TimeZoneField({ timeZone, onChange }: { timeZone: string; onChange: (timeZone: string) => void }) {
  const { t } = useTranslation();
  const timeZones = [...new Set([getDeviceTimeZone(), ...RACE_TIME_ZONES])];
  return (
    <SelectField
      label={t('operator.stageImport.timeZone')}
      text={timeZone}
      onChange={onChange}
      renderChoices={(selectTimeZone) =>
        timeZones.map((choice) => (
          <RadioRow key={choice} isSelected={choice === timeZone} onPress={() => selectTimeZone(choice)}>
            <RowText title={choice} />
          </RadioRow>
        ))
      }
    />
  );
}

function StageImport({ race }: { race: Race }) {
  const { t } = useTranslation();
  const [isPreviewing, setIsPreviewing] = useState(false);
  const form = useForm(
    { csv: '', timeZone: getDeviceTimeZone(), deadlineTime: '12:00', shouldResetDeadlines: false },
    ({ csv }) => ({ csv: isFilled(csv) }),
  );
  const { values, editValues } = form;
  if (isPreviewing)
    return <StageImportPreview race={race} form={form} onEdit={() => setIsPreviewing(false)} />;

  const resetOption = (
    <SwitchRow
      title={t('operator.stageImport.resetDeadlines')}
      subtitle={t('operator.stageImport.resetDeadlinesHint')}
      value={values.shouldResetDeadlines}
      onValueChange={(shouldResetDeadlines) => editValues({ shouldResetDeadlines })}
    />
  );
  return (
    <ImportForm
      kind="stageImport"
      label={race.name}
      form={form}
      text={values.csv}
      error={form.getError('csv', t('operator.paste.emptyText'))}
      onChangeText={(csv) => editValues({ csv })}
      onPreview={() => setIsPreviewing(true)}
      rows={race.stageCount > 0 && resetOption}
    >
      <Field label={t('operator.stage.deadlineTime')} hint={t('operator.stageImport.deadlineTimeHint')}>
        <Row>
          <DateInput
            mode="time"
            label={t('operator.stage.deadlineTime')}
            value={parseLocalDate(REFERENCE_DATE, values.deadlineTime)}
            onChange={(date) => editValues({ deadlineTime: formatLocalTime(date) })}
          />
        </Row>
      </Field>
      <TimeZoneField timeZone={values.timeZone} onChange={(timeZone) => editValues({ timeZone })} />
    </ImportForm>
  );
}

export function StageImportScreen({ raceId }: { raceId: string }) {
  const raceQuery = useOperatorRace(raceId);
  return raceQuery.data ? <StageImport race={raceQuery.data} /> : <FallbackScreen query={raceQuery} />;
}
