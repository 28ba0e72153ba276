import { formatFoodName } from './formatFoodName';

describe('formatFoodName', () => {
  test.each([
    ['puts the variety before a generic food', 'Cheese, brick', 'Brick cheese'],
    ['removes the category', 'Fish, cod, Atlantic, cooked, dry heat', 'Atlantic cod, baked'],
    [
      'joins an animal and its cut',
      'Chicken, broilers or fryers, breast, meat only, cooked, roasted',
      'Skinless chicken breast, roasted',
    ],
    ['uses British names', 'Eggplant, pickled', 'Aubergine, pickled'],
    [
      'names the brand once, without capitals',
      "Cereals ready-to-eat, KELLOGG, KELLOGG'S CORN POPS",
      "Kellogg's Corn Pops",
    ],
    [
      'keeps a list of fillings together',
      'Fast foods, croissant, with egg, cheese, and ham',
      'Croissant with egg, cheese and ham',
    ],
    ['calls raw mature seeds dried', 'Beans, pinto, mature seeds, raw', 'Pinto beans, dried'],
    ['calls immature seeds fresh', 'Broadbeans, immature seeds, raw', 'Fresh broad beans, raw'],
  ])('%s', (_title, longName, expectedName) => {
    expect(formatFoodName(longName).name).toBe(expectedName);
  });

  test('moves the trim and grade to the description', () => {
    const longName = 'Beef, flank, steak, separable lean only, trimmed to 0" fat, choice, raw';
    expect(formatFoodName(longName)).toEqual({
      name: 'Lean beef flank steak, raw',
      description: 'Fully trimmed, choice grade',
    });
  });

  test('omits from the description what nameOverride already says', () => {
    expect(formatFoodName('Fast food, biscuit', 'Buttermilk biscuit, fast food')).toEqual({
      name: 'Buttermilk biscuit, fast food',
      description: '',
    });
  });
});
