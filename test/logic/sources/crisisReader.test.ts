import { ALL_MUNICIPALITY_CODES, findCounty, MUNICIPALITIES } from '@/domain/places/municipalities';
import { readNewsItem, readVmaItem } from '@/services/events/crisis/crisisReader';

import { CODES, createNews, createRectangle, createVma } from '../../support/items';

const SKANE_CODES = findCounty('12').municipalityCodes;
const readBody = (fields) => readVmaItem({ identifier: '1', ...fields }).body;

function readAreas(descriptions) {
  const { areas, uncertainAreas } = readVmaItem(createVma({ areas: descriptions }));
  return [areas, uncertainAreas];
}

function toPascalCaseKeys(item) {
  return JSON.parse(
    JSON.stringify(item).replace(
      /"(\w)(\w*)":/g,
      (_, first, rest) => `"${first.toUpperCase()}${rest}":`,
    ),
  );
}

describe('text', () => {
  test('PascalCase and camelCase keys give the same event', () => {
    const item = createVma({ links: [{ text: 'Mer', url: 'https://example.se/a' }], isTest: true });
    expect(readVmaItem(toPascalCaseKeys(item))).toEqual(readVmaItem(item));
  });

  test('an HTML body becomes plain text with its structure', () => {
    const bodyText =
      '<p>Rök&nbsp;sprids.</p><h2>Gör så här</h2><ul><li>Gå in</li><li>Stäng</li></ul>';
    expect(readBody({ bodyText })).toBe('Rök sprids.\n\nGör så här\n\n• Gå in\n• Stäng');
  });

  test('script content is dropped from an HTML body', () => {
    expect(readBody({ bodyText: '<p>Gå in.</p><script>alert(1)</script>' })).toBe('Gå in.');
  });

  test('a plain body keeps its paragraphs and loses stray spaces', () => {
    expect(readBody({ bodyText: ' Ett.  \r\n\r\nTvå  ord.\nTre. \n' })).toBe(
      'Ett.\n\nTvå ord.\nTre.',
    );
  });

  test('comparison signs in a plain body are text', () => {
    expect(readBody({ bodyText: 'Sikt <50 m, vind >20 m/s & kallt' })).toBe(
      'Sikt <50 m, vind >20 m/s & kallt',
    );
  });

  test.each([
    'Är halten <gränsvärdet kan du gå ut. Annars: stanna inne.',
    'Sikt <ett par meter och vind >20 m/s.',
    'Zon <a och b> utryms.',
    'Ring <nummer> nu.',
    'Gå in <!-- och stäng.',
    'Gå in </ och stäng.',
  ])('"%s" in an HTML body keeps every word', (text) => {
    expect(readBody({ bodyText: `<p>${text}</p>` })).toBe(text);
  });

  test('uncommon tags and comments are markup', () => {
    expect(readBody({ bodyText: '<font color="red">Gå</font> <o:p>in.</o:p><!-- 1 -->' })).toBe(
      'Gå in.',
    );
  });

  test('entities in a plain preamble are decoded', () => {
    expect(readBody({ preamble: 'El&nbsp;och v&auml;rme &amp; vatten' })).toBe(
      'El och värme & vatten',
    );
  });

  test.each(['preamble', 'pushMessage', 'bodyText', 'mobileBody'])(
    '%s may be the only text',
    (field) => {
      expect(readBody({ [field]: 'Gå in.' })).toBe('Gå in.');
    },
  );

  test('text repeated between fields appears once', () => {
    expect(readBody({ pushMessage: 'Brand.', preamble: 'Brand.\n', bodyText: 'Gå in.' })).toBe(
      'Brand.\n\nGå in.',
    );
  });
});

describe('links', () => {
  const bodyLinks = [{ text: 'Lyssna på P4', url: 'https://sverigesradio.se/' }];

  test('a link slot becomes the text of its link', () => {
    expect(readBody({ bodyText: '<p>{0}.</p>', bodyLinks })).toBe('Lyssna på P4.');
  });

  test('only web links are kept', () => {
    const links = [
      { text: 'a', url: 'javascript:alert(1)' },
      { text: 'b', url: 'tel:112' },
    ];
    expect(readVmaItem({ bodyLinks, links }).links).toEqual(bodyLinks);
  });

  test('a relative link resolves against the portal', () => {
    expect(readVmaItem({ web: '/nyheter/1' }).url).toBe('https://www.krisinformation.se/nyheter/1');
  });
});

describe('areas of a VMA', () => {
  test.each([
    [['Sverige'], ALL_MUNICIPALITY_CODES],
    [['Sverige', 'Skåne län'], SKANE_CODES],
    [['Skåne län', 'Skåne län'], SKANE_CODES],
    [
      ['Malmö stad', 'Lunds kommun'],
      [CODES.malmo, CODES.lund],
    ],
    [['Åhus'], ['1290']],
    [['Skåne län', 'Okändby'], SKANE_CODES],
    [['Malmö kommun (Skåne län)'], [CODES.malmo]],
    [['MALMÖ KOMMUN  ( skåne län )'], [CODES.malmo]],
    [['Malmö Municipality (Skåne County)'], [CODES.malmo]],
    [['Högsby kommun, Mönsterås kommun (Kalmar län)'], ['0821', '0861']],
    [['Uppsala kommun (Uppsala län), Malmö kommun (Skåne län)'], [CODES.uppsala, CODES.malmo]],
    [['Lunds och Malmö kommuner'], [CODES.malmo, CODES.lund]],
    [['Uppsala och Skåne län'], [...findCounty('03').municipalityCodes, ...SKANE_CODES]],
    [['Åhus i Kristianstads kommun.'], ['1290']],
    [['Viken (Skåne län)'], ['1284']],
  ])('%j is exact', (areas, expectedCodes) => {
    expect(readAreas(areas)).toEqual([expectedCodes, []]);
  });

  test.each([
    [['Malmö kommun', 'Norra hamnen'], [CODES.malmo], SKANE_CODES],
    [['Norra hamnen (Malmö kommun)'], [CODES.malmo], SKANE_CODES],
    [['Malmö kommun', 'Skåne län'], [CODES.malmo], SKANE_CODES],
    [['Norra hamnen (Skåne län)'], [], SKANE_CODES],
    [['Sverige', 'Norra hamnen'], [], ALL_MUNICIPALITY_CODES],
    [[], [], ALL_MUNICIPALITY_CODES],
  ])('%j widens', (areas, certainCodes, widenedCodes) => {
    const uncertainCodes = widenedCodes.filter((code) => !certainCodes.includes(code));
    expect(readAreas(areas)).toEqual([certainCodes, uncertainCodes]);
  });

  test("every municipality's name with its county in brackets means that municipality", () => {
    const misread = MUNICIPALITIES.filter(({ code, name }) => {
      const description = `${name} kommun (${findCounty(code.slice(0, 2)).name})`;
      return readAreas([description]).flat().join() !== code;
    });
    expect(misread).toEqual([]);
  });

  test('the area type tells the county Uppsala from the municipality', () => {
    const { areas } = readVmaItem({ area: [{ type: 'County', description: 'Uppsala' }] });
    expect(areas).toEqual(findCounty('03').municipalityCodes);
  });

  test.each([
    ['an object', (value) => value],
    ['a JSON string', JSON.stringify],
  ])('geometry is read from %s', (_form, encode) => {
    const polygon = createRectangle(17, 59, 18, 60);
    const area = [{ Description: 'Uppsala', GeometryInformation: encode({ Geometry: polygon }) }];
    expect(readVmaItem({ Area: area }).shapes).toEqual([polygon]);
  });

  test("a town's coordinate is a position but a county's is not", () => {
    const area = [
      { Type: 'County', Description: 'Skåne län', Coordinate: '13.5,55.8 0' },
      { Type: 'PoI', Description: 'Åhus', Coordinate: '14.3,55.9' },
    ];
    expect(readVmaItem({ Area: area }).shapes).toEqual([
      { type: 'Point', coordinates: [14.3, 55.9] },
    ]);
  });
});

describe('identity', () => {
  test.each([null, 7, 'text', [], {}, { identifier: {}, area: 3 }])(
    '%j is still a VMA that reaches everyone',
    (item) => {
      expect(readVmaItem(item)).toMatchObject({
        kind: 'vma',
        uncertainAreas: ALL_MUNICIPALITY_CODES,
      });
    },
  );

  test('VMAs without an id get different ids from different content', () => {
    expect(readVmaItem({ headline: 'A' }).id).not.toBe(readVmaItem({ headline: 'B' }).id);
  });

  test('a VMA and a news item with the same number have different ids', () => {
    expect([readVmaItem(createVma()).id, readNewsItem(createNews()).id]).toEqual([
      'vma-1',
      'news-1',
    ]);
  });

  test('a headline makes news neither a VMA nor a test', () => {
    const item = createNews({ headline: 'Test av Viktigt meddelande till allmänheten' });
    expect(readNewsItem(item)).toMatchObject({ kind: 'news', severity: 'info', isTest: false });
  });
});
