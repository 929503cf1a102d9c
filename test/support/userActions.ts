import {act, fireEvent, screen} from '@testing-library/react-native';

type Name = string | RegExp;

/** A write, its reload and the navigation after it each take a timer turn. */
const FLUSH_TURN_COUNT = 6;

/** Lets pending reads and writes finish and render. */
export async function flushUpdates(): Promise<void> {
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn++) {
    await act(() => new Promise<void>(resolve => setTimeout(resolve, 0)));
  }
}

/** The last match is the topmost: a dialog renders after its screen. */
async function pressControl(role: string, name: Name): Promise<void> {
  const controls = await screen.findAllByRole(role, {name});
  // A name also matches a control's inner text, so an exact label comes first.
  const labelled = controls.filter(
    ({props}) => props.accessibilityLabel === name,
  );
  fireEvent.press((labelled.at(-1) ?? controls.at(-1))!);
  await flushUpdates();
}

export const pressButton = (name: Name) => pressControl('button', name);
export const openTab = (name: Name) => pressControl('tab', name);
export const chooseOption = (name: Name) => pressControl('radio', name);
export const toggleCheckbox = (name: Name) => pressControl('checkbox', name);
export const toggleSwitch = (name: Name) => pressControl('switch', name);

export async function typeText(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens the picker behind the button `name`. `localTime` is "2027-03-01T09:00". */
export async function pickDate(name: Name, localTime: string): Promise<void> {
  await pressButton(name);
  fireEvent.changeText(screen.getByTestId('date-picker'), localTime);
  await pressButton('Done');
}

export async function chooseMenuAction(name: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}
