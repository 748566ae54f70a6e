import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { CrashScreen } from '@/features/common/CrashScreen';
import { Screen, ScreenFooter } from '@/features/common/Screen';
import { ScrollContent } from '@/ui/Scrollables';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { renderScreen } from '../support/render';

describe('sheet', () => {
  function renderSheet(onClose = () => {}) {
    return renderScreen(
      <Screen>
        <Sheet isOpen title="Choose a race" onClose={onClose} />
      </Screen>,
    );
  }

  it('hides the screen behind it from a screen reader', async () => {
    await renderSheet();

    expect(screen.getByRole('heading', { name: 'Choose a race' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it("takes Android's back button and closes", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onClose = jest.fn();
    await renderSheet(onClose);
    const [, handleBack] = addListener.mock.lastCall;

    const isHandled = await act(async () => handleBack());

    expect(isHandled).toBe(true);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('screen footer', () => {
  function renderFooter() {
    return renderScreen(
      <Screen>
        <ScrollContent>
          <Text>Content</Text>
        </ScrollContent>
        <ScreenFooter>
          <Text>Footer</Text>
        </ScreenFooter>
      </Screen>,
    );
  }

  it('adds its height to the room between a focused field and the keyboard', async () => {
    await renderFooter();

    fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: 150 } } });

    expect(screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset).toBe(206);
  });

  it('limits large text, unlike the content', async () => {
    await renderFooter();

    expect(screen.getByText('Footer').props.maxFontSizeMultiplier).toBe(1.3);
    expect(screen.getByText('Content').props.maxFontSizeMultiplier).toBeUndefined();
  });
});

it('keeps the technical message of a crash off the screen', async () => {
  await renderScreen(<CrashScreen error={new Error('undefined is not a function')} retry={async () => {}} />);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/undefined/)).toBeNull();
});
