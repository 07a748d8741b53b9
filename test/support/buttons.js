// Presses ordinary buttons. Those built on gestures, such as the tools, are in scopeControls.js.
import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets writes finish, and the chart set its axis labels, which it does a frame after rendering. */
export function waitForFrame() {
  return act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitForFrame();
}

export const pressByTestId = (testID) => pressElement(screen.getByTestId(testID));

export const pressByName = (name) => pressElement(screen.getByRole('button', { name }));

/** For a large tree, where the query by role of `pressByName` takes seconds. */
export const pressByLabel = (label) => pressElement(screen.getByLabelText(label));

/** Both presses arrive before React renders the result of the first. */
export async function pressTwice(testID) {
  const button = screen.getByTestId(testID);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForFrame();
}
