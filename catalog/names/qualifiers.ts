import { createAlternation, findRuleValue, type Rule } from '../rules';

/**
 * The position of one comma-separated part of a USDA name in the output:
 * - `adjective` precedes the food: "red cabbage".
 * - `state` ends the name: "cabbage, boiled".
 * - `detail` appears only in the description.
 * - `phrase` follows the food when it fits: "rice, with beans".
 * - `variety` precedes a generic food ("brick cheese") and otherwise acts as a `phrase`.
 */
export type QualifierRole = 'adjective' | 'state' | 'detail' | 'phrase' | 'variety';

export const STATES = createAlternation(`
  raw, cooked, uncooked, boiled, (?:fast |slow )?roasted, grilled, braised, baked, unbaked,
  (?:fast |pan-|dry-|stir-|breaded and |soaked and )?fried(?: in batter| in flour)?, stewed, (?:soaked and )?simmered,
  steamed, microwaved?, pan-browned, sauteed, toasted, smoked, tinned, tinned or bottled, liquid or frozen, raw or frozen, cured, frozen, dried, dry,
  dehydrated, freeze-dried, dry mix, powder, condensed, frozen concentrate, diluted, prepared, heated,
  oven-heated, (?:dry|oil|honey)[ -]roasted, pickled, refrigerated dough, rotisserie,
  (?:made|cooked) with (?:water|(?:whole |2% )?milk), (?:tinned )?in (?:water|oil|juice|brine|[a-z ]*syrup)
`);

const DETAILS = createAlternation(`
  lean and fat, fully trimmed, \\d mm fat edge, \\w+ grade, boneless, bone[- ]in, lip[- ]o(?:n|ff), imported,
  New Zealand, Australian, marble score.*, (?:un)?enriched, (?:un)?bleached, (?:un|not )?fortified.*, .* fortified,
  (?:with|without|no) (?:added )?(?:salt|sodium)(?: added)?, salt (?:not )?added.*, with(?:out)? added (?!sugar).*,
  (?:with )?added .*, with(?:out)? (?:calcium|ca prop).*, with .*vitamin.*, regular, regular and quick.*, drained.*, rinsed.*, unheated, undiluted,
  ready to (?:drink|eat|bake), refrigerated, shelf[- ]stable, pasteurised, USDA commodity, includes .*,
  (?:pre)?packaged, bottled, contains .*, composite, from whole(?: bird)?, flesh, degermed, bolted, par fried,
  made with (?:enriched|calcium|partially|nigari).*, exposed to.*, assorted .*, .*other than .*, crumbles, \\w+ off, plain,
  shop-bought, (?:in)?complete, special dietary, (?:all|any|mixed) flavours?.*, flavours not .*, remaining .*, link, entree,
  from kid.*, America's beef roast, meat
`);

const ADJECTIVES = createAlternation(`
  red, green, yellow, white, black, brown, pink, blue, purple, golden, dark, wild, farmed, sweet, sour, baby,
  fresh, light, lite, diet, low-fat, fat-free, reduced-(?:fat|calorie|sugar), sugar-free, gluten-free, low calorie,
  (?:un)?sweetened, (?:un)?salted, instant, homemade, decaffeinated, imitation, meatless, sprouted, chunky, creamy,
  soft, hard, firm, extra firm, silken, wholemeal, whole[- ]grain, multi-?grain, (?:long|medium|short)-grain, parboiled,
  chocolate, vanilla, strawberry, Greek, Chinese, Japanese, European, Atlantic, Pacific, Italian, Spanish, Swiss,
  American, Alaska, Asian, oriental, eastern, northern, rainbow, striped, grass-fed, skinless, whipped, savoy,
  sockeye, coho, chinook, chum, king, organic, vegetarian, breaded, self-raising, crude, full[- ]fat,
  smooth
`);

const ROLE_RULES: Rule<QualifierRole>[] = [
  [new RegExp(`^${STATES}$`), 'state'],
  [new RegExp(`^${DETAILS}$`, 'i'), 'detail'],
  [new RegExp(`^${ADJECTIVES}$`, 'i'), 'adjective'],
  [
    /^(with|without|no|not|in|on|from|made|for|and|or|as|low|less|lower|reduced|higher)\b|\b(with|without|in)\b|%/,
    'phrase',
  ],
];

export function classifyQualifier(qualifier: string): QualifierRole {
  return findRuleValue(qualifier, ROLE_RULES) ?? 'variety';
}

/** Foods that USDA writes before their variety, as in "Cheese, brick". */
export const GENERIC_FOOD_PATTERN = new RegExp(
  `^${createAlternation(`
    cheese, processed cheese, milk, yoghurt, frozen yoghurt, cream, oil, fish oil, fat, dressing, vinegar, soup, sauce, gravy, dip, stock, stew,
    sausage, frankfurter, bologna, salami, bratwurst, pastrami, ham, pate, apples, pears, melon, oranges, grapes, cherries,
    avocados, dates, currants, beans, peas, squash, peppers?, mushrooms?, cabbage, lettuce, seaweed, onions, radishes, gourd,
    bread, cake, pie, cookies?, crackers, rolls, sweet rolls, bagels, muffins?, english muffins, pancakes, waffles?, doughnuts,
    croissants, danish pastry, coffeecake, toaster pastries, tortillas, pudding, ice cream, syrup, icing, topping,
    sugar, sweetener, fudge, rice, noodles, pasta, spaghetti, macaroni, wheat, wheat flour, granola bar, rice cakes,
    popcorn, potato crisps, tortilla chips, tea, coffee, liqueur, milkshake, tuna, crab, mackerel, trout, catfish, bass,
    pike, egg rolls, burrito, lasagne, ravioli, taquitos, tamale, seasoning mix, french fries, smoothie, pickles, pickle relish,
    pie filling, dinner rolls, burger buns, sundae, sherbet, matzo, melba toast, stuffing, clam chowder, peanuts,
    luncheon meat, scrapple, kielbasa, halibut, drum, pout, pompano, roughy, whale, bear, kale, cress, taro, sapote, chicory,
    chrysanthemum, tapioca, pectin, yeast, olives, persimmons, whey, coffee creamer, confectioner's coating, seal, sea lion
  `)}$`,
);
