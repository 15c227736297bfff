// Copies of damaged user data. None is ever replaced; only "Clear local data" removes them.
import type { KeyValueStorage } from './keyValueStorage';

const FIRST_COPY_KEY = 'varsko/user-damaged';
/** Stored, since a background check can be the first to meet the damage. */
const NOTICE_KEY = 'varsko/user-damage-notice';

const getCopyKey = (index: number) => (index === 0 ? FIRST_COPY_KEY : `${FIRST_COPY_KEY}-${index}`);

async function readCopies(storage: KeyValueStorage): Promise<string[]> {
  const texts: string[] = [];
  for (;;) {
    const text = await storage.getItem(getCopyKey(texts.length));
    if (text === null) return texts;
    texts.push(text);
  }
}

export async function saveRescueCopy(storage: KeyValueStorage, text: string): Promise<void> {
  const copies = await readCopies(storage);
  if (!copies.includes(text)) await storage.setItem(getCopyKey(copies.length), text);
  await storage.setItem(NOTICE_KEY, 'true');
}

export async function hasDamageNotice(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getItem(NOTICE_KEY)) !== null;
}

export function removeDamageNotice(storage: KeyValueStorage): Promise<void> {
  return storage.multiRemove([NOTICE_KEY]);
}

export async function removeRescueCopies(storage: KeyValueStorage): Promise<void> {
  const copyKeys = (await readCopies(storage)).map((_text, index) => getCopyKey(index));
  await storage.multiRemove([...copyKeys, NOTICE_KEY]);
}
