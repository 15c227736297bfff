import { readFileSync } from 'node:fs';

import { getPolicyPath, renderPolicyPage } from '../../scripts/release/privacyPolicyPage';

function readListingField(language, name) {
  const sections = readFileSync(`store/listing.${language}.md`, 'utf8').split('\n## ');
  return sections
    .find((section) => section.startsWith(`${name}\n`))
    .slice(name.length)
    .trim();
}

describe.each([
  ['en', "not an authority's app"],
  ['sv', 'inte en myndighets app'],
])('in %s', (language, expectedStatement) => {
  test.each([
    ['Name', 30],
    ['Subtitle', 30],
    ['Short description', 80],
    ['Description', 4000],
  ])('%s has at most %d characters', (name, maxLength) => {
    expect(readListingField(language, name).length).toBeLessThanOrEqual(maxLength);
  });

  test('the keywords have at most 100 bytes', () => {
    expect(Buffer.byteLength(readListingField(language, 'Keywords'))).toBeLessThanOrEqual(100);
  });

  test('the description says that no authority is behind the app', () => {
    expect(readListingField(language, 'Description')).toContain(expectedStatement);
  });

  test("the stores' privacy policy is the one that the app shows", () => {
    expect(readFileSync(getPolicyPath(language), 'utf8')).toBe(renderPolicyPage(language));
  });
});

test("the App Store answers list the data types in the map libraries' manifests", () => {
  const declaredTypes = ['ios', 'ios/AirGoogleMaps/Resources/GoogleMapsPrivacy.bundle']
    .map((directory) => `node_modules/react-native-maps/${directory}/PrivacyInfo.xcprivacy`)
    .flatMap((filePath) =>
      readFileSync(filePath, 'utf8').match(
        /(?<=<string>NSPrivacyCollectedDataType)(?!Purpose)\w+/g,
      ),
    );
  const answeredTypes = readFileSync('store/privacy-forms.md', 'utf8')
    .replaceAll(' ', '')
    .match(/(?<=^\|)\w+(?=\|.*\|(?:GoogleMaps|react-native-maps)\|$)/gm);
  expect(answeredTypes.sort()).toEqual(declaredTypes.sort());
});
