import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { AppProviders } from '../../src/components/app/AppProviders';

// Timers are fake, so this is a number of polls and does not depend on the machine's speed.
configure({ asyncUtilTimeout: 5000 });

const datePicker = {
  InlinePicker: ({ value, onChange }) => (
    <TextInput testID="datePicker" value={value} onChangeText={onChange} />
  ),
};

/** Advances the fake timers, which lets pending writes, queries and renders complete. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes on `platform`, which opens its own connection to the database. */
export async function renderApp({ platform }, initialUrl = '/') {
  platform.datePicker = datePicker;
  const wrapper = ({ children }) => <AppProviders platform={platform}>{children}</AppProviders>;
  const app = renderRouter('./app', { initialUrl, wrapper });
  await advanceTime();
  await advanceTime();
  return app;
}

/** Presses the control that has this accessible `name` and `role`. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Sets the date or time field `label` to `value`, a `YYYY-MM-DD` or `HH:mm` string. */
export async function pickDateTime(label, value) {
  await pressControl(new RegExp(`^${label}, `));
  fireEvent.changeText(await screen.findByTestId('datePicker'), value);
  await pressControl('Done');
}
