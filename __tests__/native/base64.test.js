import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {fromBase64, toBase64} from '../../src/native/files/base64';

test('any Unicode text becomes its UTF-8 bytes, and comes back', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), fc.string(), (unicode, ascii) => {
      const text = `\ufeff${unicode}${ascii}${unicode}`;
      expect(toBase64(text)).toBe(Buffer.from(text).toString('base64'));
      expect(fromBase64(toBase64(text))).toBe(text);
    }),
  );
});

test('a note cut in the middle of an emoji is still written', () => {
  expect(fromBase64(toBase64('tip 🂡'.slice(0, -1)))).toBe('tip \ufffd');
});

test('ten years of records make the trip', () => {
  const text = '{"note":"Peña 🂡"},'.padEnd(340).repeat(50000);

  // Not `toBe(text)`, which would print 17 MB on a failure.
  expect(fromBase64(toBase64(text)) === text).toBe(true);
});
