import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { performAction } from '../../app/__tests__/renderApp';
import type { UndoGroup } from '../../editor/beatEditor';
import { Button } from '../Button';
import { Slider } from '../Slider';
import { Stepper } from '../Stepper';
import { Touchable } from '../Touchable';

function renderControl(
  Control: typeof Slider | typeof Stepper,
  initialValue: number,
) {
  const groups = new Set<UndoGroup>();
  const onChangeEnd = jest.fn();
  function Owner() {
    const [value, setValue] = useState(initialValue);
    function changeValue(nextValue: number, group: UndoGroup) {
      groups.add(group);
      setValue(nextValue);
    }
    return (
      <Control
        label="Volume"
        value={value}
        range={{ min: 0, max: 100 }}
        onChange={changeValue}
        onChangeEnd={onChangeEnd}
      />
    );
  }
  render(<Owner />);
  return { groups, onChangeEnd };
}

function holdButton(name: string) {
  const button = screen.getByRole('button', { name });
  fireEvent(button, 'pressIn');
  act(() => jest.advanceTimersByTime(350));
  return button;
}

function advanceRepeats(repeatCount: number) {
  for (let index = 0; index < repeatCount; index += 1) {
    act(() => jest.advanceTimersByTime(70));
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Slider', () => {
  it('moves a twentieth of its range for a screen reader, up to its limit', () => {
    renderControl(Slider, 92);
    performAction('Volume', 'increment');
    expect(screen.getByLabelText('Volume')).toHaveAccessibilityValue({
      now: 97,
    });
    performAction('Volume', 'increment');
    expect(screen.getByLabelText('Volume')).toHaveAccessibilityValue({
      now: 100,
    });
  });
});

describe('Stepper', () => {
  it('repeats while held, in one undo group, and stops on release', () => {
    const { groups, onChangeEnd } = renderControl(Stepper, 10);
    const button = holdButton('Increase volume');
    advanceRepeats(3);
    fireEvent.press(button);
    fireEvent(button, 'pressOut');
    advanceRepeats(3);

    expect(screen.getByText('14')).toBeOnTheScreen();
    expect(groups.size).toBe(1);
    expect(onChangeEnd.mock.calls).toEqual([[14]]);
  });

  it('does not resume repeating after a hold reached the limit', () => {
    renderControl(Stepper, 98);
    holdButton('Increase volume');
    advanceRepeats(3);
    fireEvent.press(screen.getByRole('button', { name: 'Decrease volume' }));
    advanceRepeats(3);
    expect(screen.getByText('99')).toBeOnTheScreen();
  });
});

describe('Button', () => {
  it('keeps its label and ignores presses while busy', () => {
    const onPress = jest.fn();
    render(<Button label="Save" isBusy onPress={onPress} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('Touchable', () => {
  function renderTouchable(disabled = false) {
    const onPress = jest.fn();
    render(<Touchable aria-label="Play" {...{ onPress, disabled }} />);
    return { onPress, button: screen.getByRole('button', { name: 'Play' }) };
  }

  it.each([
    ['TalkBack', 'click'],
    ['VoiceOver', 'accessibilityTap'],
  ])('is pressed by a %s double tap', (_, eventName) => {
    const { onPress, button } = renderTouchable();
    fireEvent(button, eventName, { nativeEvent: {} });
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('leaves the click of a pointer to its gesture', () => {
    const { onPress, button } = renderTouchable();
    fireEvent(button, 'click', { nativeEvent: { pageX: 10, pageY: 10 } });
    expect(onPress).not.toHaveBeenCalled();
  });

  it('ignores a screen reader while disabled', () => {
    const { onPress, button } = renderTouchable(true);
    button.props.onAccessibilityTap();
    expect(button).toBeDisabled();
    expect(onPress).not.toHaveBeenCalled();
  });
});
