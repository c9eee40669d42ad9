const control = (role) => (name) => (page) => page.getByRole(role, { name, exact: true }).last().click();
export const [tap, tab, pick] = ['button', 'tab', 'radio'].map(control);
export const first = (name) => (page) => page.getByRole('button', { name }).first().click();
export const type = (name, text) => (page) => page.getByRole('textbox', { name }).fill(text);
export const dismiss = async (page) => {
  await page
    .getByRole('button', { name: /^(Close|Cancel)$/ })
    .last()
    .click();
};
export const back = tap('Back');

export const toHome = tab('Home');
