import { describe, expect, it } from 'vitest';
import { parseGeoNamesPostalFile } from '../src/modules/locations/geoNamesPostalFile.ts';

function buildRow({
  postcode = '50667',
  locality = 'Köln',
  lat = '50.94',
} = {}) {
  return [
    'DE',
    postcode,
    locality,
    'Nordrhein-Westfalen',
    'NW',
    '',
    '',
    '',
    '',
    lat,
    '6.95',
    '4',
  ].join('\t');
}

function parseText(text: string) {
  return parseGeoNamesPostalFile(Buffer.from(text));
}

const EXPECTED_POSTCODE = {
  countryCode: 'DE',
  postcode: '50667',
  locality: 'Köln',
  region: 'Nordrhein-Westfalen',
  lat: 50.94,
  lon: 6.95,
};

describe('parseGeoNamesPostalFile', () => {
  it.each([
    ['LF line ends', `${buildRow()}\n`],
    ['CRLF line ends and blank lines', `\r\n${buildRow()}\r\n\r\n`],
    ['a byte order mark', `\uFEFF${buildRow()}`],
    ['padded fields', buildRow({ postcode: ' 50667 ' })],
  ])('reads a file with %s', (_description, text) => {
    expect(parseText(text)).toEqual({
      postcodes: [EXPECTED_POSTCODE],
      skippedRowCount: 0,
    });
  });

  it('keeps quotation marks inside a name', () => {
    const { postcodes } = parseText(buildRow({ locality: 'Am "Dom"' }));

    expect(postcodes[0]?.locality).toBe('Am "Dom"');
  });

  it('keeps the first row of a repeated postcode', () => {
    const { postcodes } = parseText(
      `${buildRow()}\n${buildRow({ locality: 'Altstadt' })}`,
    );

    expect(postcodes).toEqual([EXPECTED_POSTCODE]);
  });

  it('skips and counts a row without coordinates', () => {
    const result = parseText(
      `${buildRow({ postcode: '50668', lat: '' })}\n${buildRow()}`,
    );

    expect(result).toEqual({
      postcodes: [EXPECTED_POSTCODE],
      skippedRowCount: 1,
    });
  });

  it.each(['50,94', '91'])(
    'names the line and value of the latitude %s',
    lat => {
      expect(() => parseText(`${buildRow()}\n${buildRow({ lat })}`)).toThrow(
        `Line 2: lat is "${lat}"`,
      );
    },
  );

  it('rejects another delimiter', () => {
    expect(() => parseText(buildRow().replaceAll('\t', ';'))).toThrow('line 1');
  });

  it('rejects another encoding', () => {
    expect(() =>
      parseGeoNamesPostalFile(Buffer.from(buildRow(), 'latin1')),
    ).toThrow('utf-8');
  });

  it('rejects an empty file', () => {
    expect(() => parseText('')).toThrow('no postcode');
  });
});
