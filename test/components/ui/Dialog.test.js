import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import Button from '../../../components/ui/Button';
import Dialog from '../../../components/ui/Dialog';
import OverlayHost from '../../../components/ui/OverlayHost';

function createHost(dialogs, isFocused = true) {
  return (
    <OverlayHost isFocused={isFocused}>
      <Button label="Behind" />
      {dialogs.map((props) => (
        <Dialog key={props.title} isVisible {...props} />
      ))}
    </OverlayHost>
  );
}

afterEach(() => jest.restoreAllMocks());

test('an action calls its handler', () => {
  const onPress = jest.fn();
  render(createHost([{ title: 'Quit?', actions: [{ label: 'Quit', onPress }] }]));
  fireEvent.press(screen.getByRole('button', { name: 'Quit' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a tap on the scrim dismisses the dialog', () => {
  const onDismiss = jest.fn();
  render(createHost([{ title: 'Quit?', onDismiss }]));
  fireEvent.press(screen.getByTestId('overlay-scrim'));
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test("VoiceOver's escape gesture has a native view that dismisses the dialog", () => {
  const onDismiss = jest.fn();
  render(createHost([{ title: 'Quit?', onDismiss }]));
  const frame = screen.UNSAFE_getByProps({ onAccessibilityEscape: onDismiss });
  expect(frame.props.collapsable).toBe(false);
});

test('screen readers reach only the topmost dialog', () => {
  render(createHost([{ title: 'Paused' }, { title: 'Quit?' }]));
  expect(screen.getByText('Quit?')).toBeOnTheScreen();
  expect(screen.queryByText('Paused')).toBeNull();
  expect(screen.queryByText('Behind')).toBeNull();
});

test('one dialog replaces another in the same render', () => {
  render(createHost([{ title: 'Paused' }]));
  screen.rerender(createHost([{ title: 'Quit?' }]));
  expect(screen.getByText('Quit?')).toBeOnTheScreen();
  expect(screen.queryByText('Paused', { includeHiddenElements: true })).toBeNull();
});

test('closing the dialog uncovers the screen', () => {
  render(createHost([{ title: 'Paused' }]));
  screen.rerender(createHost([{ title: 'Paused', isVisible: false }]));
  expect(screen.getByText('Behind')).toBeOnTheScreen();
});

describe('the Android back button', () => {
  /** Returns a function that presses the button and tells whether a listener took the press. */
  function mockBackButton() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    return () => addListener.mock.calls.some(([, listener]) => listener());
  }

  test('dismisses only the topmost dialog', () => {
    const pressBack = mockBackButton();
    const lower = { title: 'Paused', onDismiss: jest.fn() };
    const upper = { title: 'Quit?', onDismiss: jest.fn() };
    render(createHost([lower, upper]));
    act(() => expect(pressBack()).toBe(true));
    expect(upper.onDismiss).toHaveBeenCalledTimes(1);
    expect(lower.onDismiss).not.toHaveBeenCalled();
  });

  test('ignores a dialog on a screen that is covered', () => {
    const pressBack = mockBackButton();
    render(createHost([{ title: 'Paused', onDismiss: jest.fn() }], false));
    expect(pressBack()).toBe(false);
  });
});
