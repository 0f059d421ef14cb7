import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

/** Waits for a control, as a person would, and presses it. */
export async function press(
  name: string | RegExp,
  role: string | RegExp = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fill(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function sees(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}
