import { screen, userEvent } from '@testing-library/react-native';

/** Presses the last match, which belongs to the topmost screen or modal. */
async function pressControl(role: 'button' | 'tab', name: string | RegExp): Promise<void> {
  const [control] = (await screen.findAllByRole(role, { name })).reverse();
  if (control) await userEvent.press(control);
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const pressTab = (name: string) => pressControl('tab', name);

export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
