import { formatSyncCode, parseSyncCode, syncCodeSchema } from '@mitacho/core/sync/syncCode';

const CODE = '01AB7KMN9PQRSTVWXYZ1';

describe('parseSyncCode', () => {
  it.each([
    ['the displayed form', '01AB-7KMN-9PQR-STVW-XYZ1'],
    ['lower case with spaces and a line break', ' 01ab 7kmn 9pqr stvw xyz1\n'],
    ['O, I and L for 0 and 1', 'OIAB-7KMN-9PQR-STVW-XYZl'],
    ['full-width characters', '０１ＡＢ－７ｋｍｎ　９ＰＱＲ－ＳＴＶＷ－ＸＹＺ１'],
    ['the dashes of Japanese keyboards and word processors', '01ABー7KMNｰ9PQR–STVW−XYZ1'],
    ['zero-width characters from a chat app', '\ufeff01AB-\u200b7KMN-9PQR-STVW-XYZ1\u200e'],
  ])('accepts %s', (_description, text) => {
    expect(parseSyncCode(text)).toEqual({ code: CODE });
  });

  it.each([
    ['', { type: 'invalidLength', length: 0 }],
    ['01AB-7KMN-9PQR-STVW-XYZ', { type: 'invalidLength', length: 19 }],
    [`${CODE}2`, { type: 'invalidLength', length: 21 }],
    ['01AB-7KMN-9PQR-STuW-XYZ1', { type: 'invalidCharacter', character: 'U' }],
    ['01あB', { type: 'invalidCharacter', character: 'あ' }],
    ['01AB🔑', { type: 'invalidCharacter', character: '🔑' }],
  ])('names the problem of %j', (text, problem) => {
    expect(parseSyncCode(text)).toEqual({ problem });
  });
});

it('formats a code in groups of four', () => {
  expect(formatSyncCode(CODE)).toBe('01AB-7KMN-9PQR-STVW-XYZ1');
});

it('accepts only the canonical form in a request', () => {
  const inputs = [CODE, CODE.toLowerCase(), formatSyncCode(CODE), `${CODE}\n`];
  expect(inputs.map((input) => syncCodeSchema.safeParse(input).success)).toEqual([true, false, false, false]);
});
