import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const NON_CONTROL_ROLES = [undefined, 'none', 'presentation'];
const SWITCH_TYPES = ['RCTSwitch', 'AndroidSwitch'];
// Icon fonts draw their glyphs from the Private Use Area, and a glyph is not a name.
const ICON_GLYPH_PATTERN = /\p{Private_Use}/gu;

const isTextInput = (element) => element.type === 'TextInput';

export const isSwitch = (element) => SWITCH_TYPES.includes(element.type);

function isControl(element) {
  if (typeof element.type !== 'string' || element.props.accessible === false) return false;
  const isPressable = Boolean(element.props.onClick ?? element.props.onPress);
  return isPressable || isTextInput(element) || isSwitch(element);
}

function getTextContent(element) {
  if (typeof element === 'string') return element.replace(ICON_GLYPH_PATTERN, '');
  return element.children.map(getTextContent).join('');
}

export function getControlName(element) {
  const { accessibilityLabel, 'aria-label': ariaLabel } = element.props;
  // On a phone, aria-label has no effect on a Switch.
  if (isSwitch(element)) return accessibilityLabel ?? '';
  return (ariaLabel ?? accessibilityLabel ?? getTextContent(element)).trim();
}

export function isControlDisabled({ props }) {
  return Boolean(props['aria-disabled'] ?? props.accessibilityState?.disabled ?? props.disabled);
}

/** Returns the pressables, text inputs and switches that a screen reader can reach. */
export function findControls() {
  const cache = new WeakMap();
  return screen.UNSAFE_root.findAll(
    (element) => isControl(element) && !isHiddenFromAccessibility(element, { cache }),
  );
}

function hasRole(element) {
  const role = element.props.role ?? element.props.accessibilityRole;
  return isTextInput(element) || isSwitch(element) || !NON_CONTROL_ROLES.includes(role);
}

function getComponentPath(element) {
  const componentNames = [];
  for (let ancestor = element; ancestor && componentNames.length < 6; ancestor = ancestor.parent) {
    const componentName = ancestor.type?.displayName ?? ancestor.type?.name;
    if (componentName) componentNames.unshift(componentName);
  }
  return componentNames.join(' > ');
}

/** A browser renders a string in any element; on a phone one outside of Text is an error. */
export function listBareStrings(node = screen.toJSON()) {
  if (typeof node === 'string') return [`The string "${node}" is not inside a Text`];
  if (node.type === 'Text') return [];
  return (Array.isArray(node) ? node : (node.children ?? [])).flatMap((child) =>
    listBareStrings(child),
  );
}

export function listAccessibilityViolations() {
  return findControls().flatMap((element) => {
    const name = getControlName(element);
    if (name && hasRole(element)) return [];
    const violation = name ? `"${name}" has no accessibility role` : 'has no accessible name';
    return [`Control ${violation}: ${getComponentPath(element)}`];
  });
}
