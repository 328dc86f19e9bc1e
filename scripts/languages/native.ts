import { readFileSync } from 'node:fs';
import { LANGUAGES, type Catalogue } from '../../libs/localization/languages';

const XCODE_PROJECT = 'ios/Daywick.xcodeproj/project.pbxproj';

const languages = Object.values(LANGUAGES);
const locales = languages.map(({ locale }) => locale);

/** Xcode compiles this into an InfoPlist.strings for each language. */
function permissionPrompts() {
  const keys = Object.keys(
    LANGUAGES.en.load().system.permissions,
  ) as (keyof Catalogue['system']['permissions'])[];
  const strings = keys.map(key => {
    const localizations = languages.map(({ locale, load }) => [
      locale,
      { stringUnit: { state: 'translated', value: load().system.permissions[key] } },
    ]);
    return [key, { extractionState: 'manual', localizations: Object.fromEntries(localizations) }];
  });
  const catalog = { sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0' };
  return `${JSON.stringify(catalog, null, 2)}\n`;
}

function xcodeProject() {
  const regions = [...locales, 'Base'].map(
    region => `\t\t\t\t${region.includes('-') ? `"${region}"` : region},\n`,
  );
  return readFileSync(XCODE_PROJECT, 'utf8').replace(
    /(?<=knownRegions = \(\n)(.*,\n)+/,
    regions.join(''),
  );
}

const androidLocales = () => `<?xml version="1.0" encoding="utf-8"?>
<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
${locales.map(locale => `    <locale android:name="${locale}" />`).join('\n')}
</locale-config>
`;

/** What tells each system of the app's languages, by path. */
export const nativeFiles = () => ({
  'ios/Daywick/InfoPlist.xcstrings': permissionPrompts(),
  [XCODE_PROJECT]: xcodeProject(),
  'android/app/src/main/res/xml/locales_config.xml': androidLocales(),
});
