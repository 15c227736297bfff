import { applyMiddleware, legacy_createStore as createStore } from '@reduxjs/toolkit';
import fc from 'fast-check';

import { createTick, recordQuantity } from '@/domain/prepare/itemEdits';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { describeChanges } from '@/i18n/prepare/changeText';
import { getTranslator } from '@/i18n/translator';
import { addActionTime } from '@/redux/actionTime';
import { parseCopy, serializeCopy } from '@/redux/copyDocument';
import { selectAllItems } from '@/redux/prepareSelectors';
import { rootReducer } from '@/redux/rootReducer';
import {
  editItems,
  removeContact,
  removeOwnItem,
  saveContact,
  saveOwnItem,
  updateHousehold,
  updatePlan,
} from '@/redux/slices/prepareSlice';
import { parseUserDocument, readUserDocument, serializeUserData } from '@/redux/userDocument';
import { mergeCopy, readCopy, undoMerge } from '@/services/prepare/copyTransfer';

import formatOne from '../../fixtures/userData.v1.json';
import currentFormat from '../../fixtures/userData.v2.json';
import { advanceClock, installFakeClock } from '../../support/clock';

installFakeClock();

const createPhone = (document) =>
  createStore(
    rootReducer,
    document && readUserDocument(document).state,
    applyMiddleware(addActionTime),
  );
const getData = (phone) => phone.getState().prepare;
const saveText = (phone) => serializeCopy(phone.getState());
const openText = (phone, text, options) => mergeCopy(phone, parseCopy(text), { ...options });

function editLater(phone, action) {
  advanceClock(MINUTE_MS);
  phone.dispatch(action);
}

const textArbitrary = fc.constantFrom('', 'oak', 'school', 'Åre');
const ownIdArbitrary = fc.constantFrom('own-1', 'own-2', 'own-3');
const contactIdArbitrary = fc.constantFrom('contact-1', 'contact-2', 'contact-3');
const itemIdArbitrary = fc.oneof(ownIdArbitrary, fc.constantFrom('drinking-water', 'torch'));
const actionArbitrary = fc.oneof(
  fc
    .record({ adults: fc.integer({ min: 1, max: 3 }), hasCar: fc.boolean() }, { requiredKeys: [] })
    .map(updateHousehold),
  fc
    .record({ meetingPlace: textArbitrary, notes: textArbitrary }, { requiredKeys: [] })
    .map(updatePlan),
  fc
    .record({ id: ownIdArbitrary, guideId: fc.constant('crisis'), title: textArbitrary })
    .map((item) => saveOwnItem({ ...item })),
  fc
    .record({ id: contactIdArbitrary, name: textArbitrary, phoneNumber: fc.constant('112') })
    .map((contact) => saveContact({ ...contact })),
  ownIdArbitrary.map(removeOwnItem),
  contactIdArbitrary.map(removeContact),
  fc
    .tuple(itemIdArbitrary, fc.nat(3))
    .map(([id, quantity]) => editItems([recordQuantity(id, quantity, 1)])),
  fc
    .tuple(itemIdArbitrary, textArbitrary, fc.constantFrom(null, '2027-05-01', '2028-01-01'))
    .map(([itemId, note, date]) =>
      editItems([{ itemId, details: { note, date, dateKind: 'bestBefore' } }]),
    ),
);

/** Two phones after edits on both, some in the same millisecond, and earlier exchanges of files. */
const phonesArbitrary = fc
  .array(fc.tuple(fc.nat(1), fc.nat(2), fc.option(actionArbitrary, { freq: 6 }), fc.boolean()), {
    maxLength: 40,
    size: 'max',
  })
  .map((steps) => () => {
    const phones = [createPhone(), createPhone()];
    for (const [index, delayMs, action, appliesDeletions] of steps) {
      advanceClock(delayMs);
      if (action) phones[index].dispatch(action);
      else openText(phones[index], saveText(phones[1 - index]), { appliesDeletions });
    }
    return phones;
  });

function assertForPhones(checkPhones) {
  fc.assert(
    fc.property(phonesArbitrary, fc.boolean(), (createPhones, appliesDeletions) => {
      checkPhones(...createPhones(), { appliesDeletions });
    }),
    { numRuns: 40 },
  );
}

describe('for any two phones', () => {
  test('opening a copy keeps every own item and contact', () => {
    const listIds = ({ ownItems, contacts }) => [...ownItems, ...contacts].map(({ id }) => id);
    assertForPhones((phone, otherPhone) => {
      const expectedIds = listIds(getData(phone));
      openText(phone, saveText(otherPhone));
      expect(listIds(getData(phone))).toEqual(expect.arrayContaining(expectedIds));
    });
  });

  test.each([
    ['household', (data, id) => data.household[id]],
    ['plan', (data, id) => data.plan[id]],
    ['tick', (data, id) => data.ticks[id]],
    ['quantity', (data, id) => data.quantities[id]],
    ['note', (data, id) => data.details[id]?.note ?? ''],
    ['date', (data, id) => data.details[id]?.date ?? null],
    ['ownItem', (data, id) => data.ownItems.find((item) => item.id === id)],
    ['contact', (data, id) => data.contacts.find((contact) => contact.id === id)],
  ])('each %s entry ends up as its later edit left it', (kind, readValue) => {
    assertForPhones((phone, otherPhone) => {
      const [local, incoming] = [getData(phone), getData(otherPhone)];
      openText(phone, saveText(otherPhone), { appliesDeletions: true });
      for (const id of Object.keys({ ...local.editTimes[kind], ...incoming.editTimes[kind] })) {
        const leadMs = (local.editTimes[kind][id] ?? 0) - (incoming.editTimes[kind][id] ?? 0);
        if (leadMs === 0) continue;
        expect(readValue(getData(phone), id)).toEqual(readValue(leadMs > 0 ? local : incoming, id));
      }
    });
  });

  test('opening a copy twice changes nothing', () => {
    assertForPhones((phone, otherPhone, options) => {
      openText(phone, saveText(otherPhone), options);
      const expectedData = getData(phone);
      openText(phone, saveText(otherPhone), { appliesDeletions: true });
      expect(getData(phone)).toEqual(expectedData);
    });
  });

  test('opening its own copy changes nothing', () => {
    assertForPhones((phone) => {
      const expectedData = getData(phone);
      openText(phone, saveText(phone));
      expect(getData(phone)).toEqual(expectedData);
    });
  });

  test('passing a copy there and back makes them equal', () => {
    assertForPhones((phone, otherPhone, options) => {
      openText(phone, saveText(otherPhone), options);
      openText(otherPhone, saveText(phone), { appliesDeletions: true });
      expect(getData(phone)).toEqual(getData(otherPhone));
    });
  });

  test('swapping copies that were saved at the same time makes them equal', () => {
    assertForPhones((phone, otherPhone) => {
      const texts = [saveText(phone), saveText(otherPhone)];
      openText(phone, texts[1], { appliesDeletions: true });
      openText(otherPhone, texts[0], { appliesDeletions: true });
      expect(getData(phone)).toEqual(getData(otherPhone));
    });
  });

  test('undo restores the whole state', () => {
    assertForPhones((phone, otherPhone, options) => {
      const expectedState = phone.getState();
      openText(phone, saveText(otherPhone), options);
      undoMerge(phone);
      expect(phone.getState()).toEqual(expectedState);
    });
  });

  test('merged data is stored without damage', () => {
    assertForPhones((phone, otherPhone, options) => {
      openText(phone, saveText(otherPhone), options);
      expect(parseUserDocument(serializeUserData(phone.getState())).isDamaged).toBe(false);
    });
  });
});

describe('two phones with the same data', () => {
  let phone;
  let otherPhone;
  beforeEach(() => {
    [phone, otherPhone] = [createPhone(currentFormat), createPhone(currentFormat)];
  });

  test('an item that the other deleted stays whole, and returns there', () => {
    editLater(otherPhone, removeOwnItem('own-a1'));
    openText(phone, saveText(otherPhone));
    openText(otherPhone, saveText(phone));

    const { editTimes: _editTimes, ...expectedData } = currentFormat.prepare;
    expect(getData(otherPhone)).toMatchObject(expectedData);
  });

  test('an old copy does not bring back a deleted contact', () => {
    editLater(phone, removeContact('contact-b2'));
    openText(phone, saveText(otherPhone));
    expect(getData(phone).contacts).toEqual([]);
  });

  test('an edit wins over the one it replaced, although that phone’s clock is fast', () => {
    advanceClock(DAY_MS);
    otherPhone.dispatch(updatePlan({ notes: 'First' }));
    advanceClock(-DAY_MS);
    openText(phone, saveText(otherPhone));
    editLater(phone, updatePlan({ notes: 'Second' }));
    openText(otherPhone, saveText(phone));

    expect(getData(otherPhone).plan.notes).toBe('Second');
  });

  test('undo keeps an edit made after the merge', () => {
    editLater(otherPhone, updatePlan({ meetingPlace: 'Theirs' }));
    openText(phone, saveText(otherPhone));
    editLater(phone, updatePlan({ notes: 'Mine' }));
    undoMerge(phone);

    expect(getData(phone).plan).toMatchObject({ meetingPlace: 'Stora eken', notes: 'Mine' });
  });

  test('the preview names each change with its old and new value', () => {
    const previous = getData(phone);
    editLater(otherPhone, updatePlan({ safetyPoint: 'School' }));
    editLater(otherPhone, editItems([{ itemId: 'torch', tick: createTick(null, Date.now()) }]));
    openText(phone, saveText(otherPhone));

    const items = selectAllItems(phone.getState());
    expect(describeChanges(previous, getData(phone), items, getTranslator('en'))).toMatchObject([
      { title: 'Nearest safety point', previousText: 'Biblioteket', nextText: 'School' },
      { title: 'Torch and head torch', previousText: '', nextText: 'Ticked' },
    ]);
  });
});

test('different texts from format 1, whose ages are unknown, are both kept', () => {
  const phone = createPhone(formatOne);
  openText(
    phone,
    saveText(createPhone({ version: 1, prepare: { plan: { meetingPlace: 'Torget' } } })),
  );
  expect(getData(phone).plan.meetingPlace).toBe('Stora eken / Torget');
});

describe('places and settings', () => {
  const text = saveText(createPhone(currentFormat));

  test('stay this phone’s own in an ordinary merge', () => {
    const phone = createPhone();
    const { settings, places } = phone.getState();
    openText(phone, text);
    expect(phone.getState()).toMatchObject({ settings, places });
  });

  test('are restored during onboarding, which goes on', () => {
    const phone = createPhone();
    openText(phone, text, { restoresSettings: true });
    expect(phone.getState()).toMatchObject({
      settings: { ...currentFormat.settings, isOnboarded: false },
      places: { followedPlaces: currentFormat.places.followedPlaces },
      prepare: currentFormat.prepare,
    });
  });

  test('are saved without anything derived from the position', () => {
    expect(text).not.toMatch(/lastKnown|0180|vma-1/);
  });
});

describe('a picked file', () => {
  const text = saveText(createPhone(currentFormat));
  const withFields = (fields) => JSON.stringify({ ...JSON.parse(text), ...fields });
  const readText = (content) => readCopy(new Blob([content]), createPhone().getState());

  test.each([
    ['that is empty', 'notOurs', ''],
    ['with other JSON', 'notOurs', '{"version":1}'],
    ['with an image', 'notOurs', new Uint8Array([0x89, 0x50, 0x4e, 0x47])],
    ['that is truncated', 'damaged', text.slice(0, 300)],
    ['with one wrong field', 'damaged', text.replace('"adults":2', '"adults":"two"')],
    ['without its checklists', 'damaged', withFields({ prepare: undefined })],
    ['from a newer version', 'newerVersion', withFields({ version: 3, laterFeature: 1 })],
    ['over 5 MB', 'tooLarge', text.padEnd(5_000_001)],
    [
      'that could not be stored',
      'tooMuchData',
      withFields({ prepare: { plan: { notes: 'å'.repeat(900_000) } } }),
    ],
  ])('%s is refused as %s', async (_name, expectedProblem, content) => {
    expect(await readText(content)).toBe(expectedProblem);
  });

  test('that an editor saved with a byte order mark and CRLF is read', async () => {
    const editedText = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`;
    expect(parseCopy(editedText).prepare).toEqual(currentFormat.prepare);
  });

  test('that cannot be read is refused as unreadable', async () => {
    const file = { size: 1, text: () => Promise.reject(new Error('Provider is offline')) };
    expect(await readCopy(file, createPhone().getState())).toBe('unreadable');
  });
});
