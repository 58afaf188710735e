import {configure, fireEvent, screen} from '@testing-library/react-native';

// Screens read a real database, which can exceed the 1 s default on a busy machine.
configure({asyncUtilTimeout: 60_000});

export async function pressRole(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, {name}));
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
