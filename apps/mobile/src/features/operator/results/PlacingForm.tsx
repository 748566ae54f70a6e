import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultStatus } from '@/api/schema.generated';
import { useMirroredState } from '@/features/common/useMirroredState';
import { isPosition } from '@/game/operator/fields';
import type { Placing } from '@/game/operator/lineFixes';
import { RULES } from '@/game/rules';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/Layout';
import { SwitchRow } from '@/ui/SwitchRow';
import { TextField } from '@/ui/TextField';
import { ChipField } from '../common/ChipField';

const RESULT_STATUSES: ResultStatus[] = ['finished', 'dnf', 'dns', 'otl', 'dsq'];

export interface PlacingValues {
  status: ResultStatus;
  position: string;
  shouldShiftOthers: boolean;
}

/** `placing` is null for a line whose position is unreadable, which has usually left its own gap. */
export function getPlacingValues(placing: Placing | null): PlacingValues {
  return {
    status: placing?.status ?? 'finished',
    position: String(placing?.position ?? ''),
    shouldShiftOthers: placing !== null,
  };
}

interface PlacingFormProps {
  initialValues: PlacingValues;
  onChange: (values: PlacingValues) => void;
  onSubmit: (placing: Placing, shouldShiftOthers: boolean) => void;
}

export function PlacingForm({ initialValues, onChange, onSubmit }: PlacingFormProps) {
  const { t } = useTranslation();
  const [values, setValues] = useMirroredState(initialValues, onChange);
  const { status, position, shouldShiftOthers } = values;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isValid = status !== 'finished' || isPosition(position);

  function submitPlacing() {
    setHasSubmitted(true);
    if (isValid)
      onSubmit({ status, position: status === 'finished' ? Number(position) : null }, shouldShiftOthers);
  }

  return (
    <Column gap="md">
      <Column inset gap="md">
        <ChipField
          label={t('operator.startList.status')}
          options={RESULT_STATUSES.map((value) => ({
            value,
            label: t(`operator.result.statusCodes.${value}`),
          }))}
          selectedValue={status}
          onSelect={(value) => setValues({ ...values, status: value })}
        />
        {status === 'finished' && (
          <TextField
            label={t('operator.result.position')}
            error={
              hasSubmitted && !isValid
                ? t('operator.form.range', { minimum: 1, maximum: RULES.MAX_ROW_COUNT })
                : undefined
            }
            value={position}
            onChangeText={(text) => setValues({ ...values, position: text })}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        )}
      </Column>
      <SwitchRow
        title={t('operator.result.shiftOthers')}
        subtitle={t('operator.result.shiftOthersHint')}
        value={shouldShiftOthers}
        onValueChange={(value) => setValues({ ...values, shouldShiftOthers: value })}
      />
      <Column inset>
        <Button label={t('operator.preview.apply')} onPress={submitPlacing} />
      </Column>
    </Column>
  );
}
