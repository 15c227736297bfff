import fc from 'fast-check';

import { translateStandardInstruction } from '@/domain/events/standardInstructions';
import { compareWordings, parseVmaMessage } from '@/domain/events/vmaMessage';
import { splitSentences } from '@/domain/text/sentences';
import { getLeadingText } from '@/i18n/eventText';
import { getTranslator } from '@/i18n/translator';

import { installFakeClock } from '../../support/clock';
import { createVma } from '../../support/items';
import { launchTestApp } from '../../support/testApp';
import { createVmaText, INDOORS_INSTRUCTION, LONG_INSTRUCTIONS } from '../../support/vmaTexts';

installFakeClock();

async function readVma(body) {
  const app = await launchTestApp();
  const headline = 'Viktigt meddelande till allmänheten i Uppsala';
  await app.pollSource('vma', [createVma({ headline, body })]);
  return app.getEvents('vma')[0];
}

const getLead = async (body) => getLeadingText(await readVma(body), getTranslator('sv')).lead;
const translateText = async (body) =>
  translateStandardInstruction(parseVmaMessage(await readVma(body)));

describe('the leading text of a VMA', () => {
  test.each([
    ['the instruction', INDOORS_INSTRUCTION],
    ['both of two instructions', LONG_INSTRUCTIONS.join(' ')],
    ['an instruction with abbreviations', 'Boende uppmanas att t.ex. stanna inne till kl. 18.'],
    ['an instruction in capitals', 'ALLA UPPMANAS ATT GÅ IN.'],
    ['an English instruction', 'Police are urging residents to stay indoors.'],
  ])('is %s, whole', async (_name, instruction) => {
    expect(await getLead(createVmaText(instruction))).toBe(instruction);
  });

  test('joins an instruction that the issuer broke across paragraphs', async () => {
    const body = createVmaText(
      'Eftersom träd faller \r\n\r\nuppmanar polisen alla att stanna inne.',
    );
    expect(await getLead(body)).toBe('Eftersom träd faller uppmanar polisen alla att stanna inne.');
  });

  test('includes the list that follows an instruction', async () => {
    const body = createVmaText('Boende uppmanas att:\nGå in.\nStänga fönstren.');
    expect(await getLead(body)).toBe('Boende uppmanas att: Gå in. Stänga fönstren.');
  });

  test('is the opening, without the repeated title, when there is no instruction', async () => {
    expect(await getLead(createVmaText('Håll avstånd.'))).toMatch(/^En lagerbyggnad brinner/);
  });
});

describe('the translation of a standard instruction', () => {
  test.each([
    [
      INDOORS_INSTRUCTION,
      'Everyone in the area: go indoors and close doors, windows and ventilation.',
    ],
    [
      'Polisen uppmanar boende i Luthagen och Svartbäcken att hålla sig inomhus och borta från fönster.',
      'Residents in Luthagen and Svartbäcken: stay indoors and away from windows.',
    ],
    ['Allmänheten  uppmanas att inte ge sig ut på vägarna', 'Everyone: stay off the roads.'],
  ])('of "%s" is "%s"', async (instruction, expectedText) => {
    expect(await translateText(createVmaText(instruction))).toBe(expectedText);
  });

  test.each([
    ['a condition', INDOORS_INSTRUCTION.replace('att gå', 'att vid behov gå')],
    ['a narrower audience', INDOORS_INSTRUCTION.replace('området', 'området som har astma')],
    ['a negation', INDOORS_INSTRUCTION.replace('att gå', 'att inte gå')],
    ['a withdrawal', INDOORS_INSTRUCTION.replace('uppmanar', 'uppmanar inte längre')],
    ['a second action', INDOORS_INSTRUCTION.replace(/\.$/, ' samt respektera avspärrningar.')],
    ['a second instruction', `${INDOORS_INSTRUCTION} Skolor uppmanas att ringa föräldrarna.`],
    ['an exception in the next sentence', `${INDOORS_INSTRUCTION} Det gäller inte Sävja.`],
    ['an order in the next sentence', `${INDOORS_INSTRUCTION} Utrym Kungsängen.`],
    ['no instruction', 'Röken driver österut.'],
  ])('is withheld for %s', async (_name, instruction) => {
    expect(await translateText(createVmaText(instruction))).toBeNull();
  });

  test('property: is withheld for any extra word', () => {
    const words = INDOORS_INSTRUCTION.split(' ');
    fc.assert(
      fc.property(
        fc.nat(words.length - 1),
        fc.stringMatching(/^[a-zåäö]{1,10}$/),
        (index, extraWord) => {
          const body = [...words.slice(0, index), extraWord, ...words.slice(index)].join(' ');
          expect(translateStandardInstruction(parseVmaMessage({ headline: '', body }))).toBeNull();
        },
      ),
    );
  });
});

test('a comparison of two wordings lists only the sentences that differ', () => {
  const evacuation = 'Räddningsledaren uppmanar alla att utrymma området.';
  const [earlier, current] = [INDOORS_INSTRUCTION, evacuation].map((instruction) => ({
    headline: 'Brand',
    body: createVmaText(instruction),
  }));
  expect(compareWordings(earlier, current)).toEqual({
    addedSentences: [evacuation],
    removedSentences: [INDOORS_INSTRUCTION],
  });
});

test('property: the sentences of a text hold every character of it, in order', () => {
  const token = fc.constantFrom('Gå', 'in', 'kl.', '18', 't.ex.', '.', '!', ':', ' ', '\n', '\n\n');
  fc.assert(
    fc.property(fc.string({ unit: token, maxLength: 40, size: 'max' }), (text) => {
      expect(splitSentences(text).join('')).toBe(text);
    }),
  );
});
