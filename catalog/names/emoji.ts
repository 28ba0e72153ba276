import { findRuleValue, type Rule } from '../rules';

const DAIRY_RULES: Rule[] = [
  [/ice cream|frozen yoghurt|sundae/, '🍨'],
  [/chee[sz]/, '🧀'],
  [/\begg\b|eggs|omelette/, '🥚'],
  [/yoghurt/, '🥣'],
  [/butter\b/, '🧈'],
];

const FAT_RULES: Rule[] = [
  [/mayo/, '🫙'],
  [/dressing/, '🥗'],
  [/margarine|spread|butter|shortening|lard|tallow|\bfat$/, '🧈'],
];

const POULTRY_RULES: Rule[] = [
  [/turkey/, '🦃'],
  [/duck|goose/, '🦆'],
  [/emu|ostrich/, '🥩'],
];

const MEAT_RULES: Rule[] = [
  [/bacon/, '🥓'],
  [/\bham\b|ribs|salami|bologna|loaf|pate|luncheon|breast/, '🍖'],
  [/sausage|frank|wurst/, '🌭'],
];

const FRUIT_RULES: Rule[] = [
  [/^[^,]*(juice|nectar\b|smoothie)/, '🧃'],
  [/pineapple/, '🍍'],
  [/apple/, '🍎'],
  [/banana|plantain/, '🍌'],
  [/avocado/, '🥑'],
  [/orange|tangerine|grapefruit|kumquat|pummelo|persimmon/, '🍊'],
  [/lemon|lime/, '🍋'],
  [/grape|raisin|currant/, '🍇'],
  [/strawberr|raspberr/, '🍓'],
  [/cherr|cranberr/, '🍒'],
  [/berr/, '🫐'],
  [/peach|apricot|plum|prune|fruit (salad|cocktail)/, '🍑'],
  [/pear|quince|guava|fig/, '🍐'],
  [/mango|papaya/, '🥭'],
  [/kiwi/, '🥝'],
  [/olive/, '🫒'],
];

const VEGETABLE_RULES: Rule[] = [
  [/^[^,]*(juice|smoothie)/, '🧃'],
  [/sweet potato|\byam\b|taro|cassava/, '🍠'],
  [/fries/, '🍟'],
  [/potato|hash brown|turnips|swede/, '🥔'],
  [/tomato|ketchup/, '🍅'],
  [/carrot|parsnip/, '🥕'],
  [/corn\b|succotash/, '🌽'],
  [/chilli|jalapeno|serrano/, '🌶️'],
  [/pepper/, '🫑'],
  [/broccoli|cauliflower/, '🥦'],
  [/mushroom|fungi/, '🍄'],
  [/(?<!peas and )onion|shallot/, '🧅'],
  [/cucumber|pickle\b|pickles|courgette|gourd/, '🥒'],
  [/aubergine/, '🍆'],
  [/squash|pumpkin/, '🎃'],
  [/bean|peas|mangetout|edamame/, '🫛'],
];

const NUT_AND_PULSE_RULES: Rule[] = [
  [/peanut/, '🥜'],
  [/coconut/, '🥥'],
  [/milk|creamer/, '🥛'],
  [/yoghurt/, '🥣'],
  [/burger/, '🍔'],
  [/sausage|frank|links/, '🌭'],
  [/seed|sesame|tahini/, '🌱'],
];

const DRINK_RULES: Rule[] = [
  [/wine/, '🍷'],
  [/(?<!root )beer|malt liquor/, '🍺'],
  [/spirits|\bgin\b|whiskey|liqueur/, '🥃'],
  [/daiquiri|colada|tequila/, '🍹'],
  [/coffee|cocoa|espresso/, '☕'],
  [/\btea\b/, '🍵'],
  [/juice|punch|cran/, '🧃'],
  [/^[^,]*water/, '💧'],
  [/milk/, '🥛'],
];

const SEAFOOD_RULES: Rule[] = [
  [/prawn/, '🦐'],
  [/crab/, '🦀'],
  [/lobster|crayfish/, '🦞'],
  [/oyster|clam|mussel|scallop|abalone|whelk|conch/, '🦪'],
  [/squid|octopus|cuttlefish/, '🦑'],
];

const BAKERY_RULES: Rule[] = [
  [/cracker|cheez-it|matzo|melba|saltine|crisps/, '🍘'],
  [/pancake/, '🥞'],
  [/waffle|eggo/, '🧇'],
  [/pop-tarts|pastr|croissant|sweet roll/, '🥐'],
  [/cookie|wafer|graham|shortbread|ladyfinger|fudge shoppe|vienna fingers|right bites/, '🍪'],
  [/brownie/, '🍫'],
  [/\bpies?\b/, '🥧'],
  [/doughnut/, '🍩'],
  [/cake/, '🍰'],
  [/bagel/, '🥯'],
  [/(?<!english )muffin/, '🧁'],
  [/tortilla|pitta|naan|chapati|taco/, '🫓'],
  [/cone/, '🍦'],
];

const SWEET_AND_SNACK_RULES: Rule[] = [
  [/ice cream|frozen yoghurt|sherbet|klondike/, '🍨'],
  [/lolly|sicle/, '🍧'],
  [/pudding|custard|flan|gelatin|rennin/, '🍮'],
  [/syrup|molasses|\bjam|jellies|topping/, '🍯'],
  [/icing/, '🧁'],
  [/\bpie\b/, '🥧'],
  [/popcorn/, '🍿'],
  [/pretzel/, '🥨'],
  [/potato/, '🥔'],
  [/granola|cereal/, '🌾'],
  [/chocolate|cocoa|\bbars?\b|snickers|reese/, '🍫'],
  [/rice|cracker/, '🍘'],
  [/corn|tortilla/, '🌽'],
  [/trail mix/, '🥜'],
];

const GRAIN_RULES: Rule[] = [
  [/pasta|spaghetti|macaroni/, '🍝'],
  [/noodle/, '🍜'],
  [/flour|bran/, '🌾'],
  [/rice/, '🍚'],
  [/corn|hominy/, '🌽'],
];

const MEAL_RULES: Rule[] = [
  [/pizza(?! hut bread)/, '🍕'],
  [/burger(?! king)|whopper|big mac|pounder/, '🍔'],
  [/burrito|wrap|enchilada|tortilla/, '🌯'],
  [/taco(?! bell)|taquito|nachos/, '🌮'],
  [/salad|coleslaw/, '🥗'],
  [/sandwich|\bsub\b|muffin|biscuit|croissan|bagel|griddle|pockets/, '🥪'],
  [/fries|hash brown/, '🍟'],
  [/pasta|spaghetti|macaroni|lasagne|ravioli|penne|mein/, '🍝'],
  [/soup|stew|chilli/, '🍲'],
  [/rice/, '🍚'],
  [/sundae|ice cream|mcflurry|frosty/, '🍨'],
  [/\bpie\b/, '🥧'],
  [/chicken|chick-n/, '🍗'],
  [/prawn/, '🍤'],
  [/fish|salmon|herring/, '🐟'],
  [/steak|meat|liver/, '🥩'],
  [/hotcake/, '🥞'],
  [/sauce|dressing/, '🫙'],
  [/shake|smoothie/, '🥤'],
  [/hot ?dog/, '🌭'],
  [/yoghurt/, '🥣'],
  [/peanuts/, '🥜'],
  [/potato/, '🥔'],
  [/scrambled|breakfast/, '🍳'],
  [/onion/, '🧅'],
  [/berries/, '🫐'],
  [/bread|toast/, '🍞'],
];

/** Keyed by USDA food group code, so that "strawberry yoghurt" does not get a strawberry. */
const EMOJI_RULES: Record<string, Rule[]> = {
  '0100': DAIRY_RULES,
  '0400': FAT_RULES,
  '0500': POULTRY_RULES,
  '0600': [
    [/soup|chowder|stew|chilli/, '🍲'],
    [/sauce|dip|salsa/, '🫙'],
  ],
  '0700': MEAT_RULES,
  '0900': FRUIT_RULES,
  '1000': MEAT_RULES,
  '1100': VEGETABLE_RULES,
  '1200': NUT_AND_PULSE_RULES,
  '1400': DRINK_RULES,
  '1500': SEAFOOD_RULES,
  '1600': NUT_AND_PULSE_RULES,
  '1800': BAKERY_RULES,
  '1900': SWEET_AND_SNACK_RULES,
  '2000': GRAIN_RULES,
  '2100': MEAL_RULES,
  '2200': MEAL_RULES,
  '2500': SWEET_AND_SNACK_RULES,
  '3500': MEAL_RULES,
  '3600': MEAL_RULES,
};

export function findEmoji(name: string, groupCode: string): string | undefined {
  return findRuleValue(name.toLowerCase(), EMOJI_RULES[groupCode] ?? []);
}
