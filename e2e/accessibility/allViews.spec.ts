import { ENGLISH_TEXTS } from '@/i18n/en';
import { SWEDISH_TEXTS } from '@/i18n/sv';

import { checkView } from './viewChecks';
import { UPPSALA_POSITION } from '../../test/support/items';
import { expect, test } from '../support/fixtures';

const RESTRICTED_SHELTER_ID = '900099-9';

function findControl(page, name) {
  return page
    .getByRole('button', { name })
    .or(page.getByRole('link', { name }))
    .or(page.getByRole('radio', { name }))
    .first();
}

/** By group: every screen, sheet and banner state. `press` lists controls to press on arrival. */
function listViews({
  common,
  events,
  map,
  onboarding,
  places,
  prepare,
  settings,
  shelters,
  status,
}) {
  const { skip } = onboarding;
  const start = onboarding.welcome.action;
  return {
    'banner states': [
      { path: '/', scenario: 'vma' },
      { path: '/', scenario: 'storm' },
      { path: '/', scenario: 'vma-test' },
      { path: '/', text: status.calm },
      { path: '/', home: 'none', text: status.noArea },
      { path: '/', scenario: 'live', text: status.cannotCheck },
    ],
    onboarding: [[], [start], [start, skip], [start, skip, skip]].map((press) => ({
      path: '/',
      home: null,
      press,
    })),
    events: [
      { path: '/feed', scenario: 'vma' },
      { path: '/feed?segment=police' },
      { path: '/event/vma-5301', scenario: 'vma', text: events.detail.share },
      { path: '/event/weather-420-4200', scenario: 'storm', text: events.detail.share },
      { path: '/event/unknown' },
      { path: '/alerts', scenario: 'storm' },
      {
        path: '/event/weather-420-4200/before',
        scenario: 'storm',
        text: events.preparation.missing,
      },
      { path: '/siren' },
      { path: '/event/vma-5302', scenario: 'vma-test', press: [events.detail.openAtSource] },
    ],
    'shelters and map': [
      { path: '/shelters', text: 'Myndigheten' },
      { path: `/shelter/${RESTRICTED_SHELTER_ID}` },
      { path: '/shelters', press: [shelters.views.map] },
      { path: '/map', scenario: 'storm' },
      { path: '/map', scenario: 'storm', press: [/Väg 72/] },
      { path: '/map', press: [map.filters] },
    ],
    prepare: [
      ...[
        '',
        '/crisis',
        '/power-cut?view=advice',
        '/advice/power-cut-first-steps',
        '/now/bleeding',
      ].map((path) => ({ path: `/prepare${path}` })),
      { path: '/prepare/power-cut', press: [prepare.item.add] },
    ],
    advice: [
      ...[
        '/library',
        '/library/warnings',
        '/now/fire',
        '/now/choking',
        '/advice/support-lines',
        '/advice/other-languages',
      ].map((path) => ({ path: `/prepare${path}` })),
      { path: '/prepare', query: 'vatten' },
      { path: '/prepare', query: 'xylophone' },
      {
        path: '/prepare/now/cardiac-arrest',
        hasPosition: true,
        press: [prepare.beat.start],
        text: '59.8601',
      },
      { path: '/prepare/numbers', hasPosition: true, text: '59.8601' },
    ],
    household: [
      ...['signals', 'numbers', 'household', 'plan'].map((path) => ({ path: `/prepare/${path}` })),
      { path: '/prepare/plan', press: [prepare.contacts.add, common.save] },
    ],
    settings: [
      ...['', '/home', '/places', '/self-check', '/sources', '/privacy'].map((path) => ({
        path: `/settings${path}`,
      })),
      { path: '/settings', press: [settings.clear.action] },
      { path: '/settings/places', press: [places.followed.add, /^Ale,/] },
      {
        path: '/settings/places',
        press: [places.followed.add, /^Ale,/, common.save, common.back, /^Ale,/],
      },
    ],
  };
}

for (const [locale, colorScheme, texts] of [
  ['sv-SE', 'light', SWEDISH_TEXTS],
  ['en-GB', 'dark', ENGLISH_TEXTS],
]) {
  test.describe(`${locale}, ${colorScheme}, 320 wide`, () => {
    test.use({
      locale,
      colorScheme,
      viewport: { width: 320, height: 700 },
      contextOptions: { reducedMotion: 'reduce' },
    });

    for (const [group, views] of Object.entries(listViews(texts))) {
      test(`${group}: no axe violation, and no layout fault at 100 % or 200 % text`, async ({
        app,
        page,
        context,
      }) => {
        for (const {
          path,
          scenario = 'quiet',
          home,
          hasPosition,
          press = [],
          query,
          text,
        } of views) {
          const viewName = `${path} ${scenario} ${press}`;
          if (hasPosition) {
            await context.setGeolocation({
              latitude: UPPSALA_POSITION.lat,
              longitude: UPPSALA_POSITION.lon,
            });
            await context.grantPermissions(['geolocation']);
          }
          await app.openPath(path, { scenario, home, hasShelters: group === 'shelters and map' });
          for (const name of press) await app.tapElement(findControl(page, name));
          if (query) await page.getByRole('textbox').fill(query);
          if (text) await expect(app.getText(text).first()).toBeVisible({ timeout: 45_000 });

          await checkView(page, viewName);
        }
      });
    }
  });
}
