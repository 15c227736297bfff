import { installFakeClock } from '../../support/clock';
import { createNews } from '../../support/items';
import { launchAndPoll } from '../../support/testApp';

installFakeClock();

const WATER_URL = 'https://kommun.example/vatten';
const ANCHOR = `<p>Se <a href="${WATER_URL}">kommunens <b>sida</b></a>.</p>`;

async function readLinks(fields) {
  const app = await launchAndPoll({ news: [{ ...createNews(), ...fields }] });
  return app.getEvents('news')[0].links;
}

test.each(['bodyText', 'mobileBody'])('an anchor in %s becomes a link', async (fieldName) => {
  expect(await readLinks({ bodyText: '', [fieldName]: ANCHOR })).toEqual([
    { text: 'kommunens sida', url: WATER_URL },
  ]);
});

test.each([
  [`Läs mer på ${WATER_URL}.`, WATER_URL],
  ['Läs mer (www.kommun.example/vatten).', 'https://www.kommun.example/vatten'],
])('the address in "%s" becomes a link', async (bodyText, expectedUrl) => {
  expect(await readLinks({ bodyText })).toMatchObject([{ url: expectedUrl }]);
});

test('an address that is also listed gives one link', async () => {
  const links = [{ text: 'Kommunen', url: WATER_URL }];
  expect(await readLinks({ bodyText: ANCHOR, links })).toHaveLength(1);
});

test('an anchor to a script gives no link', async () => {
  expect(await readLinks({ bodyText: '<a href="javascript:alert(1)">Läs</a>' })).toEqual([]);
});
