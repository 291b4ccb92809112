import { gunzipSync } from 'node:zlib';
import { encodeGzipBase64 } from '../gzipBase64';

test.each([0, 10, 300_000])('zlib decompresses an upload of %d bytes', async byteCount => {
  const bytes = Buffer.alloc(byteCount, 'track data ');
  expect(gunzipSync(Buffer.from(await encodeGzipBase64(bytes), 'base64')).equals(bytes)).toBe(true);
});
