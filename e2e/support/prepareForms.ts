export const getCheckbox = (page, name) => page.getByRole('checkbox', { name });
export const getField = (page, name) => page.getByRole('textbox', { name });

export async function submitForm({ app, page }, values) {
  for (const [name, text] of Object.entries(values)) await getField(page, name).fill(text);
  await app.pressButton(/^Save$/);
}

/** Stores `userData` before the app's first launch. */
export function seedUserData(page, userData) {
  return page.addInitScript(
    (text) => (localStorage['varsko/user'] ??= text),
    JSON.stringify({ version: 2, ...userData }),
  );
}

/** `file` is a path or Playwright's file payload. */
export async function pickCopy({ app, page }, file, buttonName = 'Open a copy') {
  const whenChooserOpens = page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (await whenChooserOpens).setFiles(file);
}
