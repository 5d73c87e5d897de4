import { PHOTO_PATH } from '@/test/support/members';

export const press = (page, name) => page.getByRole('button', { name }).last().click();

export const typeIn = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);

export async function pickPhoto(page, button = 'Gallery') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(PHOTO_PATH);
}
