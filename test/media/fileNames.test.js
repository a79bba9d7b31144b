import fc from 'fast-check';

import {sanitizeFileName} from '../../src/media/fileNames';
import {encodeUtf8} from '../../src/utils/bytes';

test.each([
  ['trail map (2).pdf', 'trail map (2).pdf'],
  ['地図 🗺️.gpx', '地図 🗺️.gpx'],
  ['tracks.tar.gz', 'tracks.tar.gz'],
  ['../../databases/keys.db', '_.._databases_keys.db'],
  ['C:\\maps\\a.pdf', 'C__maps_a.pdf'],
  ['photo\u202egpj.apk', 'photogpj.apk'],
  ['line\nbreak\0.txt', 'linebreak.txt'],
  ['..', 'file'],
  ['', 'file'],
  ['.nomedia', 'file.nomedia'],
])('turns %j into %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});

test('keeps the extension of a long name', () => {
  expect(sanitizeFileName(`${'é'.repeat(300)}.pdf`)).toBe(
    `${'é'.repeat(60)}.pdf`,
  );
});

test('returns one short, visible path segment for any text', () => {
  const part = fc.oneof(
    fc.string({unit: 'binary', maxLength: 60}),
    fc.constantFrom('/', '\\', '.', '..', ' ', '.pdf'),
  );

  fc.assert(
    fc.property(fc.array(part), parts => {
      const name = sanitizeFileName(parts.join(''));
      expect(name).toMatch(/^[^./\\\s][^/\\]*$/);
      expect(encodeUtf8(name).length).toBeLessThan(255);
    }),
    {seed: 1, numRuns: 500},
  );
});
