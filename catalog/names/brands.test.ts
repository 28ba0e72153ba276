import { hasBrand, isTrademarkName } from './brands';

describe('hasBrand', () => {
  test.each([
    ["McDONALD'S, Hamburger", true],
    ["Campbell's Pork and Beans", true],
    ['Chicken, broiler, rotisserie, BBQ, skin', false],
    ['USDA Commodity, pork, canned', false],
  ])('%s: %s', (longName, expected) => {
    expect(hasBrand(longName)).toBe(expected);
  });
});

describe('isTrademarkName', () => {
  test('accepts a name that contains the trademark', () => {
    expect(isTrademarkName('Big Mac', "McDONALD'S, BIG MAC")).toBe(true);
  });

  test('rejects a generic name for a branded USDA food', () => {
    expect(isTrademarkName('Muesli', 'Cereals ready-to-eat, ALPEN')).toBe(false);
  });
});
