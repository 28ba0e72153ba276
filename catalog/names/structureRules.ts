import { createAlternation, type Rule } from '../rules';
import { STATES } from './qualifiers';

/** Removes leading words that name a USDA category and not the food. */
const CATEGORY_RULES: Rule[] = [
  [/^(Usda commodity|school lunch|fast foods?|pizza chain),? (?:pizza chain, )?(.*)/, '$2 ($1)'],
  [/\(fast foods\)/, '(fast food)'],
  [/^restaurant, ([^,]+), (.*)/, '$2 ($1 restaurant)'],
  [/^cereals ready to eat,? (.*)/, '$1 (breakfast cereal)'],
  [
    new RegExp(
      `^${createAlternation(`
        spices, nuts, seeds, fish, mollusks, crustaceans, beverages?, alcoholic beverages?, candies,
        snacks?, cereals, game meat, leavening agents, desserts, frozen novelties, side dishes, animal fat
      `)}, `,
    ),
    '',
  ],
  [/^formulated bar, (?=.*\bbar\b)/i, ''],
  [/^formulated bar/, 'snack bar'],
  [/^(toaster pastries|crackers, \w+|granola bars?|topping), (?=.*(Tarts|Crackers|Shell))/, ''],
  [
    /^(pudding|ice cream|syrup|topping|sugar|sweetener|melon|granola bar|gelatin dessert|pie filling|egg custard)s\b/,
    '$1',
  ],
];

const MEATS = '(beef|pork|lamb|veal|bison|venison|elk|emu|ostrich|caribou|moose)';
const PRIMAL_CUTS = '(round|chuck|loin|short loin|rib|bottom sirloin|plate)';
const CUT = `(?!${STATES}\\b|lean|bone|fat only|fully|\\d|lip|with|unheated|\\w+ grade|extra|regular|low|reduced|\\w+ o(?:ff|n)\\b)([^,(]+)`;

/** Joins an animal and its cut: "beef, round, top round steak" becomes "beef top round steak". */
const MEAT_RULES: Rule[] = [
  [/^deer\b/, 'venison'],
  [/^(bacon|buffalo), (turkey|water)\b/, '$2 $1'],
  [
    /^(beef|lamb|veal), (new zealand|australian)(?:, imported)?(?:, fresh|, frozen)?(.*)/,
    '$1$3 ($2)',
  ],
  [/^beef, (grass-fed|wagyu)(, [^(]*[^( ])/, 'beef$2, $1'],
  [/^pork, fresh/, 'pork'],
  [/^(?:pork|beef), cured, (?=ham|bacon|salt pork|corned|pastrami|luncheon)/, ''],
  [/^(pork|beef), cured, ([^,]+)/, '$1, $2, cured'],
  [/^ham(?: and water product|, water added)(.*)/, 'ham$1 (water added)'],
  [/^ham (with natural juices)(.*)/, 'ham$2 ($1)'],
  [/^ham, (rump|shank|slice|spiral slice|centre slice|steak|patties)\b/, 'ham $1'],
  [/^ground turkey/, 'turkey mince'],
  [new RegExp(`^(${MEATS}|chicken), ground[^,(]*`), '$1 mince'],
  [new RegExp(`^${MEATS}(, [^,]+), whole(.*)`), '$1$2$3 (whole cut)'],
  [/^(\w+), (rib|brisket|leg), (?:eye, )?(\w+ (?:end|half))(.*)/, '$1, $2$4 ($3)'],
  [/^((?:beef|lamb), .*?), (steak|roast)(?=,)/, '$1 $2'],
  [/(steak|roast|chop)\/[a-z ]+?(?=,| lip)/, '$1'],
  [new RegExp(`^${MEATS}, ${PRIMAL_CUTS}, ${CUT}(.*)`), '$1, $3$4 ($2)'],
  [new RegExp(`^${MEATS}, (shoulder|leg), ${CUT}`), '$1, $2 $3'],
  [new RegExp(`^${MEATS}, ${CUT}`), '$1 $2'],
  [new RegExp(`^(${MEATS} [^,]*)(?<!pot) roast\\b`), '$1 joint'],
  [/^beef plate steak(.*), (\w+ skirt)/, 'beef $2 steak$1'],
  [/^([^,]+)(.*), lean only/, 'lean $1$2'],
  [/^beef ([\w ]+ beef)(?=,)/, '$1'],
  [/^turkey,? from whole,/, 'turkey,'],
  [/^chicken, dark meat, (?=thigh|drumstick)/, 'chicken, '],
  [/^chicken, (roasting|stewing)/, '$1 chicken'],
  [/^chicken, (capon|cornish game hen)s/, '$1'],
  [/^chicken, rotisserie, Bbq, (\w+),?/, 'BBQ rotisserie chicken $1,'],
  [/^duck, young duckling, white pekin/i, 'pekin duck'],
  [/^chicken, skin only/, 'chicken skin'],
  [
    /^(chicken|turkey|(?:pekin )?duck|goose|pheasant), (breast|thigh|drumstick|wing|leg|back|neck|liver|heart|gizzard|giblets|feet|skin|nuggets|(?:light|dark) meat)\b/,
    '$1 $2',
  ],
];

const DAIRY_AND_FAT_RULES: Rule[] = [
  [/^cheese( food| product| spread)?, pasteurised process/, 'processed cheese$1'],
  [/^cheese, (?:mexican|fresh|white|dry white), (queso \w+)/, '$1 cheese'],
  [/pasteurised process\b/, 'processed'],
  [/^yoghurt, frozen/, 'frozen yoghurt'],
  [/^cream, sour/, 'sour cream'],
  [/^cream, half and half/, 'half and half'],
  [/^cream substitute/, 'coffee creamer'],
  [/^milk, buttermilk/, 'buttermilk'],
  [/^milk, dry/, 'milk powder'],
  [/^(milk shakes|shake, fast food)/, 'milkshake'],
  [/^egg, (white|yolk)/, 'egg $1'],
  [/^egg, (goose|turkey), whole, fresh/, '$1 egg'],
  [/^egg, whole, cooked, omelette/, 'omelette, plain'],
  [/^egg, whole/, 'whole egg'],
  [/^salad dressing, (?=mayo|Mayo|Miracle)/, ''],
  [/^salad dressing/, 'dressing'],
  [/^margarine-like,? (?:spread, )?/, ''],
  [/^(oil|shortening|margarine),? industrial(.*)/, '$1$2 (for food manufacturing)'],
  [/, salad or cooking/, ''],
];

const PLANT_RULES: Rule[] = [
  [/^squash, (summer|winter)(?=, (?:raw|boiled|baked))/, '$1 squash'],
  [/^squash, (summer, )?courgette/, 'courgette'],
  [/^squash, (summer|winter),/, 'squash,'],
  [/^beans, snap, yellow/, 'yellow wax beans'],
  [/^beans, snap(, green)?/, 'green beans'],
  [/^beans, baked/, 'baked beans'],
  [/^beans, navy/, 'haricot beans'],
  [/^corn, sweet/, 'sweetcorn'],
  [/^peas, edible-podded/, 'mangetout'],
  [/^peppers, (hot )?chilli/, 'chilli peppers'],
  [/^peppers, sweet/, 'peppers'],
  [/^tomatoes, red, ripe/, 'tomatoes'],
  [/^tomato products, tinned, (\w+)/, 'tomato $1, tinned'],
  [/^potatoes, (frozen, )?french fried/, 'french fries, $1'],
  [/^sweet potatoes, french fried/, 'sweet potato fries'],
  [/^potatoes, hash browns?/, 'hash browns'],
  [
    /^potatoes, mashed, (?:dehydrated, )?prepared from (\w+)/,
    'instant mashed potato, made from $1,',
  ],
  [/^potato(?:es)?, (mashed|scalloped|russet)/, '$1 potatoes'],
  [/^potatoes, (au gratin|o'brien)/, 'potatoes $1'],
  [/o'brien/, "O'Brien"],
  [/flesh and skin/, 'with skin'],
  [/^(potatoes.*), skin(?=,|$)/, '$1, skin only'],
  [/^vegetables, mixed/, 'mixed vegetables'],
  [/^([\w -]+), (leaves|flowers|shoots|stalks|pods|leafy tips|root|sections)\b/, '$1 $2'],
  [/^([\w -]+), soya milk$/, '$1 soya milk'],
  [/^pickles, cucumber/, 'pickles'],
  [/^coconut meat/, 'coconut'],
  [/^sesame butter, tahini/, 'tahini'],
  [/^(rice|wheat|millet), puffed/, 'puffed $1'],
  [/^fruit juice smoothie/, 'smoothie'],
];

const DRINK_RULES: Rule[] = [
  [/^wine, table, (red|white), (.*)/, '$2 $1 wine'],
  [/^wine, table, all/, 'table wine'],
  [/^wine, (dessert|cooking|non-alcoholic)/, '$1 wine'],
  [/^water, tap/, 'tap water'],
  [/^distilled, all/, 'spirits,'],
  [/^distilled, /, ''],
  [/^carbonated(?: beverage)?, low calorie, other than cola or pepper/, 'diet fizzy drink'],
  [/^carbonated, low calorie, cola or pepper-types?/, 'diet cola'],
  [/^carbonated(?: beverage)?, (.*)/, '$1 (fizzy drink)'],
  [/, non-carbonated/, ''],
];

const BAKERY_AND_SNACK_RULES: Rule[] = [
  [/^bread, (?=cornbread|chapati|paratha|naan)/, ''],
  [/^bread stuffing, (bread, )?/, 'stuffing, '],
  [/^biscuits, plain or buttermilk/, 'buttermilk biscuits'],
  [/^cookies, (?=brownies|graham|animal crackers|ladyfingers|\w+ wafer)/, ''],
  [/^crackers, (?=matzo|melba|saltines|rusk)/, ''],
  [/^crackers, standard snack-type/, 'snack crackers'],
  [/^cake, (?=snack cakes|shortcake|boston)/, ''],
  [/^cake, pudding-type(.*)/, 'cake$1 (pudding type)'],
  [/^pie, fried pies, (\w+)/, 'fried $1 pie'],
  [/^rolls, hamburger(?: or hot ?dog)?/, 'burger buns'],
  [/^rice cakes, brown rice/, 'brown rice cakes'],
  [/^(Pop-Tarts.*?)(?: toaster pastries| baked bites)/, '$1'],
  [/ice cream shoppe /, ''],
  [/^home style cookies/, 'cookies'],
  [/french or vienna/, 'french'],
  [/(cake|sandwich|soft|toaster|cookie)-type/, '$1'],
  [/yeast-leavened/, 'yeast'],
  [/^corn-based, extruded, (chips|cones|puffs)(?: or twists)?/, 'corn $1'],
  [/^corn-based, extruded/, 'corn snacks'],
  [/, (uncoated|table blends|tabletop)/, ''],
  [/^(ice|juice) type(, pop)?/, 'ice lolly'],
  [/^ice cream type/, 'ice cream bar'],
];

const MEAL_RULES: Rule[] = [
  [/^soup, (?=stock|\w+ broth)/, ''],
  [/^sauce, homemade, white, (\w+)/, 'homemade $1 white sauce'],
  [/^sauce, peppers, hot/, 'hot pepper sauce'],
  [/^egg, scrambled/, 'scrambled egg'],
  [/^soup, pea, (green|split)/, '$1 pea soup'],
  [/^soup, ([\w ]+?) (with [^,]+)/, '$1 soup $2'],
  [/^soup, (?=[\w ]*(chowder|stew|bisque|gumbo))/, ''],
  [/^(red and white|pasta(?=.*italian sauce)), /, ''],
  [/^(Chunky|homestyle) (?:soups|microwave?able bowls),/, '$1'],
  [/^((?:Chunky|homestyle) [^,]+?) (with .*) soup$/, '$1 soup $2'],
  [/^(soup on the [Gg]o), (.*)/, '$2 ($1)'],
  [/^(\d+-inch )?pizza, ([\w ]+) topping/, '$1$2 pizza'],
  [/^(\d+-inch) (.*)/, '$2 ($1)'],
  [/^submarine sandwich, (.*) on white bread(.*)/, '$1 sub, on white bread$2'],
  [/ sub on white bread/, ' sub, on white bread'],
  [/^(hamburger|cheeseburger), (single|double|triple)/, '$2 $1'],
  [/^(biscuit|croissant|english muffin|burrito|nachos|bagel), with/, '$1 with'],
];

/**
 * Rewrites a name so that its first comma-separated part is the food. Text that a rule puts in
 * parentheses goes to the description.
 */
export const STRUCTURE_RULES: Rule[] = [
  ...CATEGORY_RULES,
  ...MEAT_RULES,
  ...DAIRY_AND_FAT_RULES,
  ...PLANT_RULES,
  ...DRINK_RULES,
  ...BAKERY_AND_SNACK_RULES,
  ...MEAL_RULES,
  [/, (and|or) /g, ' $1 '],
];
