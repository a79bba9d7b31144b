import {detectContent} from '../../src/media/detectContent';

const detectHeader = (header, mimeType) =>
  detectContent(
    {readBytes: async () => Uint8Array.from(Buffer.from(header, 'latin1'))},
    {path: '/cache/picked', mimeType},
  );

test.each([
  ['JPEG', '\xff\xd8\xff\xe1', 'photo'],
  ['PNG', '\x89PNG\r\n\x1a\n', 'photo'],
  ['WebP', 'RIFF\n\0\0\0WEBP', 'photo'],
  ['GIF', 'GIF89a', 'photo'],
  ['little-endian TIFF or DNG', 'II*\0', 'photo'],
  ['big-endian TIFF or DNG', 'MM\0*', 'photo'],
  ['JPEG XL', '\0\0\0\x0cJXL ', 'photo'],
  ['HEIF', '\0\0\0\x18ftypheic', 'photo'],
  ['Canon raw', '\0\0\0\x18ftypcrx ', 'photo'],
  ['MP4', '\0\0\0\x18ftypisom', 'video'],
  ['QuickTime without a brand', '\0\0\0\x08wide', 'video'],
  ['Matroska', '\x1a\x45\xdf\xa3', 'video'],
  ['AVI', 'RIFF\0\0\0\0AVI ', 'video'],
  ['WAV', 'RIFF\0\0\0\0WAVE', 'other'],
  ['PDF', '%PDF-1.7', 'other'],
  ['text', 'The wide trail', 'other'],
])('recognizes a renamed %s file', async (_, header, expected) => {
  expect(await detectHeader(header, 'application/pdf')).toBe(expected);
});

test.each([
  ['image/x-fuji-raf', 'photo'],
  ['image/svg+xml', 'other'],
  ['video/mp2t', 'video'],
  [null, 'other'],
])('uses the type %s for unknown content', async (mimeType, expected) => {
  expect(await detectHeader('unknown', mimeType)).toBe(expected);
});

test('treats MP4 audio as video, since recorders store a location too', async () => {
  expect(await detectHeader('\0\0\0\x18ftypM4A ', 'audio/mp4')).toBe('video');
});
