import { ALL_MUNICIPALITY_CODES, findCounty } from '@/domain/places/municipalities';
import { readNewsItem, readVmaItem } from '@/services/events/crisis/crisisReader';

import { CODES, createNews, createRectangle, createVma } from '../../support/items';

const SKANE_CODES = findCounty('12').municipalityCodes;
const readAreas = (areas) => readVmaItem(createVma({ areas })).areas;
const readBody = (fields) => readVmaItem({ identifier: '1', ...fields }).body;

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
    [['Lunds kommun', 'Okändby'], ALL_MUNICIPALITY_CODES],
    [[], ALL_MUNICIPALITY_CODES],
  ])('%j', (areas, expectedCodes) => {
    expect(readAreas(areas)).toEqual(expectedCodes);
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
    '%j is still a nationwide VMA',
    (item) => {
      expect(readVmaItem(item)).toMatchObject({ kind: 'vma', areas: ALL_MUNICIPALITY_CODES });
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
