import {
  ANDROID_MAIN_DIRECTORY,
  findCaptures,
  readProjectFile,
} from '../../dev/androidCheck/projectFiles';

const MANIFEST = readProjectFile(
  `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`,
);
const COMPONENT_TAG = /(<(?:activity|service|receiver|provider)\s[^>]*>)/g;

const getAttribute = (tag, name) =>
  tag.match(new RegExp(`android:${name}="([^"]*)"`))?.[1] ?? null;

test('exports only the launcher activity and the system-bound tile', () => {
  const exportedComponents = findCaptures(MANIFEST, COMPONENT_TAG)
    .filter(tag => getAttribute(tag, 'exported') !== 'false')
    .map(tag => [getAttribute(tag, 'name'), getAttribute(tag, 'permission')]);

  expect(exportedComponents).toEqual([
    ['.MainActivity', null],
    [
      '.launch.OnlineTileService',
      'android.permission.BIND_QUICK_SETTINGS_TILE',
    ],
  ]);
});

test('declares no deep link', () => {
  expect(MANIFEST).not.toMatch(/<data\s/);
});

test('turns backups off', () => {
  expect(getAttribute(MANIFEST, 'allowBackup')).toBe('false');
});
