import fc from 'fast-check';

import { fileStem } from './fileStem';

test.each([
  [['Café Müller', 'Hot'], 'Café Müller - Hot - takeoff'],
  [['<b>Smith & Sons</b>'], 'b Smith & Sons b - takeoff'],
  [['3/4" feed'], '3_4 feed - takeoff'],
  [['../../etc/passwd'], 'etc passwd - takeoff'],
  [['a\r\nb\u202egpj.exe'], 'a b gpj.exe - takeoff'],
  [['CON'], 'CON - takeoff'],
  [['???', '*'], 'takeoff'],
])('%j is named %s', (names, stem) => expect(fileStem(names, 'takeoff')).toBe(stem));

test('any names make one short, visible file name', () => {
  const name = fc.string({
    unit: fc.oneof(fc.constantFrom(...'./\\ 水🚿'), fc.string({ unit: 'binary', maxLength: 1 })),
    maxLength: 60,
    size: 'max',
  });
  const property = fc.property(name, name, (project, route) => {
    const fileName = `${fileStem([project, route], 'cut sheet')}.pdf`;
    expect(fileName).toMatch(/^[^./\\ ][^/\\]*$/);
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect(Buffer.from(fileName).toString()).toBe(fileName);
  });
  fc.assert(property, { seed: 6 });
});
