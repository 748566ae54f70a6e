import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '@/device/datePicker';
import { pressButton, renderScreen } from '../support/render';

// The library's JavaScript runs as it is. Only its Android modules are replaced.
const mockOpenDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog('date', options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options) => mockOpenDialog('time', options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const VALUE = new Date('2030-07-13T11:00:00.000Z');
const PICKED_VALUE = new Date('2030-07-14T11:00:00.000Z');

async function renderPicker(mode) {
  const onChange = jest.fn();
  await renderScreen(
    <NativeDatePicker mode={mode} label="Deadline" value={VALUE} displayText="13 Jul" onChange={onChange} />,
  );
  return onChange;
}

if (Platform.OS === 'ios') {
  describe('iOS', () => {
    it('gives the system control its mode and value', async () => {
      await renderPicker('time');

      expect(screen.getByLabelText('Deadline').props).toMatchObject({
        displayIOS: 'compact',
        mode: 'time',
        date: VALUE.getTime(),
      });
    });

    it('reports the picked date', async () => {
      const onChange = await renderPicker('date');

      fireEvent(screen.getByLabelText('Deadline'), 'change', {
        nativeEvent: { timestamp: PICKED_VALUE.getTime(), utcOffset: 120 },
      });

      expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
    });
  });
} else {
  describe('Android', () => {
    it.each(['date', 'time'])('opens the %s dialog on the value', async (mode) => {
      await renderPicker(mode);

      await pressButton('Deadline, 13 Jul');

      expect(mockOpenDialog).toHaveBeenCalledWith(mode, expect.objectContaining({ value: VALUE.getTime() }));
    });

    it('reports the picked date', async () => {
      mockOpenDialog.mockResolvedValue({
        action: 'dateSetAction',
        timestamp: PICKED_VALUE.getTime(),
        utcOffset: 120,
      });
      const onChange = await renderPicker('date');

      await pressButton('Deadline, 13 Jul');

      expect(onChange).toHaveBeenCalledWith(PICKED_VALUE);
    });

    it('reports nothing when the dialog is dismissed', async () => {
      mockOpenDialog.mockResolvedValue({ action: 'dismissedAction' });
      const onChange = await renderPicker('date');

      await pressButton('Deadline, 13 Jul');

      expect(onChange).not.toHaveBeenCalled();
    });
  });
}
