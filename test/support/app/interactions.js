import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { findControls, getControlName, isControlDisabled, isSwitch } from './controls.js';

function hasName(element, name) {
  const controlName = getControlName(element);
  return name instanceof RegExp ? name.test(controlName) : controlName === name;
}

// Dialogs and sheets are rendered after the screen that they cover, so the last match is on top.
function findEnabledControl(name, isExpectedType) {
  return waitFor(() => {
    const controls = findControls().filter(isExpectedType);
    const control = controls.findLast((element) => hasName(element, name));
    if (!control) {
      const controlNames = JSON.stringify(controls.map(getControlName));
      throw new Error(`No control is named "${name}"; found ${controlNames}`);
    }
    if (isControlDisabled(control)) throw new Error(`Control "${name}" is disabled`);
    return control;
  });
}

export async function pressControl(name) {
  const control = await findEnabledControl(name, ({ type }) => type !== 'TextInput');
  if (isSwitch(control)) {
    fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  } else {
    await userEvent.press(control);
  }
}

export async function fillField(label, text) {
  await userEvent.paste(await findEnabledControl(label, ({ type }) => type === 'TextInput'), text);
}

export async function waitForText(text) {
  await screen.findAllByText(text);
}

export async function waitForTextToDisappear(text) {
  await waitFor(() => {
    const matchCount = screen.queryAllByText(text).length;
    if (matchCount > 0) throw new Error(`"${text}" is still shown by ${matchCount} elements`);
  });
}

export async function pickDate(date) {
  fireEvent.changeText(await screen.findByTestId('date-picker'), date);
}
