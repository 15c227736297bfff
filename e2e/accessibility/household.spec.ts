import { ENGLISH_TEXTS } from '@/i18n/en';
import { SWEDISH_TEXTS } from '@/i18n/sv';

import { checkView } from './viewChecks';
import fullUserData from '../../test/fixtures/userData.v2.json';
import { expect, test } from '../support/fixtures';
import { pickCopy, seedUserData } from '../support/prepareForms';

const EXPIRED = { note: '', date: '2020-06-01', dateKind: 'bestBefore' };
const PREPARE_DATA = {
  ...fullUserData.prepare,
  household: { ...fullUserData.prepare.household, isConfirmed: false },
  details: { 'food-soup': EXPIRED, 'drinking-water': EXPIRED, torch: EXPIRED },
};
const LATER_TIME = Date.UTC(2090, 0);
const COPY = {
  format: 'varsko-copy',
  version: 2,
  settings: {},
  places: {},
  prepare: {
    plan: { meetingPlace: 'Torget' },
    ownItems: [{ id: 'own-new', guideId: 'crisis', title: 'Termos' }],
    editTimes: { plan: { meetingPlace: LATER_TIME }, contact: { 'contact-b2': LATER_TIME } },
  },
};

function listViews({ prepare, supplies, transfer }) {
  return [
    ...[
      '/',
      '/prepare',
      '/prepare/crisis',
      '/prepare/days',
      '/prepare/review',
      '/prepare/now/vma',
    ].map((path) => ({ path })),
    ...['food-store', 'home-pharmacy'].map((id) => ({ path: `/prepare/bundle/${id}` })),
    ...[0, 1, 2, 3].map((stepIndex) => ({
      path: '/prepare/questions',
      press: Array(stepIndex).fill(prepare.questions.next),
    })),
    { path: '/prepare/bundle/food-store', press: [supplies.food.other] },
    { path: '/prepare/plan', press: [prepare.okMessage.title] },
    { path: '/prepare/copy', file: COPY, text: transfer.preview.title },
    { path: '/prepare/copy', file: {}, text: transfer.refused },
  ];
}

test.use({ viewport: { width: 320, height: 700 }, contextOptions: { reducedMotion: 'reduce' } });

for (const [language, theme, texts] of [
  ['sv', 'light', SWEDISH_TEXTS],
  ['en', 'dark', ENGLISH_TEXTS],
]) {
  test(`a household's own views in ${language}, ${theme}: no axe violation or layout fault`, async ({
    app,
    page,
  }) => {
    await seedUserData(page, { settings: { language, theme }, prepare: PREPARE_DATA });
    for (const { path, press = [], file, text } of listViews(texts)) {
      await app.openPath(path, { scenario: 'quiet' });
      for (const name of press) await app.pressButton(name);
      if (file) {
        const payload = {
          name: 'copy.json',
          mimeType: 'application/json',
          buffer: Buffer.from(JSON.stringify(file)),
        };
        await pickCopy({ app, page }, payload, texts.transfer.open);
        await expect(app.getText(text).last()).toBeVisible();
      }
      await checkView(page, `${path} ${press} ${text ?? ''}`);
    }
  });
}
