import { PHOTO_PATH } from '@/test/support/members';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const pressExactly = (scope, name) => button(scope, name).click();

/** By part of its name, for rows that also hold a detail. */
export const press = (scope, name) => scope.getByRole('button', { name }).last().click();

export const typeIn = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export async function chooseFiles(page, name, files = PHOTO_PATH, scope = page) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressExactly(scope, name),
  ]);
  await chooser.setFiles(files);
}
