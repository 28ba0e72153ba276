import { applyRewrites, createAlternation, type Rule } from '../rules';

/** Brands as their owners write them. When a USDA name contains several, the first one here wins. */
const BRANDS = `
  Alpen, Ancient Harvest, Andrea's, Applebee's, Arby's, Archway, Arizona, Austin, Banquet,
  Barbara Dee, Barbara's, Bear Naked, Benecol, Betty Crocker, Big Daddy's, Bimbo, Bolthouse Farms,
  Breyers, Buitoni, Bull's-Eye, Burger King, Calistoga, Campbell's, Canola Harvest, Carrabba's,
  Cascadian Farm, Chick-fil-A, Chobani, Chosen Roaster, Classico, Concord, Cracker Barrel, Crunchmaster,
  Crystal Geyser, Dannon Oikos, Dannon, Dasani, Aquafina, De Boles, Denny's, DiGiorno, Domino's, Enova, Equal, Evian,
  Famous Amos, Farley, Franco-American, Fritos, Fuze, Gardenburger, Gatorade, Gerolsteiner,
  Girl Scouts, Glutino, Health Valley, Healthy Choice, Heinz, Hershey's, Hormel, Hot Pockets,
  House Foods, Hungry Man, Jackson's, Jimmy Dean, Kashi, KC Masterpiece, Keebler, Kellogg's, KFC,
  Klondike, Kraft, Krusteaz, La Ricura, Lean Pockets, Lifeway, Lipton Brisk, Little Caesars,
  Loma Linda, Malt-O-Meal, Martha White, Mary's Gone Crackers, McDonald's, McKee, Mezzetta,
  Minute Maid, Mission, Mom's Best, Monster, Mori-Nu, MorningStar Farms, Mott's, Murray, Nabisco,
  Naked Juice, Nature Valley, Nature's Path, Naya, Nestea, Nestle, Ocean Spray, Odwalla,
  Old El Paso, Olive Garden, On the Border, Open Pit, Oscar Mayer, Ovaltine, Pace, Papa John's,
  Pepperidge Farm, Perrier, Pillsbury, Pizza Hut, Planters, Poland Spring, Popeyes, Post, Powerade,
  Prego, Progresso, Quaker, Mother's, Ralston, Real Lemon, Red Bull, Rockstar, Rudi's, Sage Valley, Schar,
  Schiff, Silk, SlimFast, Smart Balance, Smart Beat, Smart Soup, Snapple, South Beach, SpaghettiOs, Subway,
  Sun Country, Sunkist, Sunshine, Supper Bakes, Swanson, Sweet Baby Ray's, Taco Bell, TGI Friday's,
  Tinkyada, Tony's, Tostitos, Udi's, Uncle Ben's, Van's, Vitasoy, V8, Wendy's, Worthington, Zespri,
  Zevia, General Mills, Amp, Full Throttle, Vault, Thomas, Wonder, Brownberry
`
  .trim()
  .split(/,\s+/);

/** Corrects brand spellings to the capitals that `extractBrand` expects, and removes parent firms. */
const BRAND_REWRITES: Rule[] = [
  [
    new RegExp(
      `${createAlternation(`
        MARS SNACKFOOD US, M&M MARS, (THE |The )?COCA-COLA( COMPANY| company)?, PEPSICO QUAKER, PEPSI, UNILEVER, ABBOTT,
        CYTOSPORT, FRITOLAY, HAIN CELESTIAL GROUP, CONTINENTAL MILLS, GEORGE WESTON BAKERIES,
        INTERSTATE BRANDS CORP, MISSION FOODS, FARLEY CANDY, ITALIAN GRILL, MEAL KITS, Martha White's,
        Bakeries USA
      `)},? ?`,
      'g',
    ),
    '',
  ],
  [/GEROLSTEINER BRUNNEN.*/, 'GEROLSTEINER sparkling mineral water'],
  [/(KRAFT|MARTHA WHITE) FOODS|(MCKEE) BAKING|(QUAKER) OATS(?=,)/g, '$1$2$3'],
  [/GENERAL MILLS,? (?=NATURE VALLEY|BETTY)|CAMPBELL'S, (?=V8)/, ''],
  [/\/MOTHER'S Oat Bran/, ''],
  [/^Lean Pockets/, 'LEAN POCKETS'],
  [/Minute Maid/, 'MINUTE MAID'],
  [/KELLOGG?('S)?/gi, "KELLOGG'S"],
  [/HERSHEY('?S)?/g, "HERSHEY'S"],
  [/Campbell's/g, "CAMPBELL'S"],
  [/, Post,/, ', POST,'],
  [/, Monster,/, ', MONSTER,'],
  [/Vitasoy( USA)?/gi, 'VITASOY'],
  [/Krusteaz/, 'KRUSTEAZ'],
  [/Brownberry/, 'BROWNBERRY'],
  [/^Thomas/, 'THOMAS'],
  [/^Wonder/, 'WONDER'],
  [/SpaghettiOs/g, 'SPAGHETTIOS'],
  [/P REGO/, 'PREGO'],
  [/WEND'YS/, "WENDY'S"],
  [/UNCLE BENS/, "UNCLE BEN'S"],
  [/MOTTS/, "MOTT'S"],
  [/FRITO'S/, 'FRITOS'],
  [/SLIM-FAST/, 'SLIMFAST'],
  [/T\.G\.I\.? FRIDAY'S/, "TGI FRIDAY'S"],
  [/V- FUSION/, 'V-FUSION'],
];

function toUsdaCapitals(brand: string): string {
  return brand.toUpperCase().replace(/^MC(?!KEE)/, 'Mc');
}

const BRAND_RULES: Rule[] = BRANDS.map((brand) => [
  new RegExp(`\\b${toUsdaCapitals(brand)}(?![\\w'])`),
  brand,
]);

/** USDA writes brands and product trademarks in capitals. */
const TRADEMARK_PATTERN = /\b(?!USDA|BBQ|NFS|VPP)(Mc)?[A-Z][A-Z'&-]{2,}/;

export function hasBrand(longName: string): boolean {
  return TRADEMARK_PATTERN.test(longName) || extractBrand(longName).brand !== '';
}

/** True for "Big Mac", false for "Muesli" even when its values come from a branded USDA food. */
export function isTrademarkName(name: string, longName: string): boolean {
  return (
    hasBrand(longName) &&
    name.split(' ').some((word) => longName.includes(toUsdaCapitals(word.replace(/'s$/, ''))))
  );
}

/** Separates the brand from the rest of a USDA name. `brand` is empty when none is listed. */
export function extractBrand(longName: string): { brand: string; product: string } {
  const text = applyRewrites(longName, BRAND_REWRITES);
  const rule = BRAND_RULES.find(([pattern]) => pattern.test(text));
  if (!rule) return { brand: '', product: text };
  const [pattern, brand] = rule;
  return { brand, product: text.split(pattern).join('') };
}
