import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { picker } from '../support/fakes/expo-document-picker';

const PATIENCE = { timeout: 20_000 };

const nameOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel ?? '';
const roleOf = ({ type, props }) => (type === 'TextInput' ? 'textbox' : props.role);
const isHidden = ({ props }) =>
  props['aria-hidden'] || props.importantForAccessibility === 'no-hide-descendants';

function isNamed(element, { name = '', exact = false }) {
  if (name instanceof RegExp) return name.test(nameOf(element));
  return exact ? nameOf(element) === name : nameOf(element).toLowerCase().includes(name.toLowerCase());
}

/** The native views in front. Skipping covered screens whole is many times faster than the library's role queries. */
export function viewsInFront(element = screen.root) {
  if (typeof element === 'string') return [];
  const native = typeof element.type === 'string';
  if (native && isHidden(element)) return [];
  return [...(native ? [element] : []), ...element.children.flatMap((child) => viewsInFront(child))];
}

/** As much of Playwright's page as the tour's stops use, on the phone's screens. `press` carries out each click. */
export function phonePage(press) {
  function locator(role, options, index = 0) {
    const found = () =>
      waitFor(() => {
        const match = viewsInFront()
          .filter((view) => roleOf(view) === role && isNamed(view, options))
          .at(index);
        if (!match || match.props.accessibilityState?.disabled) throw new Error(`No ${role} ${options.name}`);
        return match;
      }, PATIENCE);
    return {
      nth: (at) => locator(role, options, at),
      first: () => locator(role, options),
      last: () => locator(role, options, -1),
      waitFor: found,
      click: () => found().then((view) => press(view, nameOf(view))),
      fill: (text) => found().then((view) => act(async () => fireEvent.changeText(view, text))),
    };
  }
  return {
    getByRole: (role, options = {}) => locator(role, options),
    async waitForEvent() {
      let choose;
      picker.choice = new Promise((resolve) => (choose = resolve));
      return {
        async setFiles({ name, buffer }) {
          picker.name = name;
          await act(async () => choose(buffer));
        },
      };
    },
  };
}
