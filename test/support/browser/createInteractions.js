const CONTROL_ROLES = [
  'button',
  'tab',
  'link',
  'checkbox',
  'radio',
  'switch',
  'menuitem',
  'option',
];

export function createInteractions(page) {
  const locateText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });

  // Dialogs and sheets are rendered after the screen that they cover, so the last match is on top.
  function locateControl(name, roles) {
    return roles
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  return {
    pressControl: (name) => locateControl(name, CONTROL_ROLES).click(),
    fillField: (label, text) => locateControl(label, ['textbox', 'searchbox']).fill(text),
    pickDate: (date) => page.getByTestId('date-picker').fill(date),
    waitForText: (text) => locateText(text).first().waitFor(),
    waitForTextToDisappear: (text) => locateText(text).first().waitFor({ state: 'detached' }),
    scrollToText: (text) =>
      locateText(text)
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'center' })),
  };
}
