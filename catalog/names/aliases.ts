/** Names of one food. A food whose name contains one gets the others as aliases. */
const SYNONYM_GROUPS: string[][] = [
  ['yoghurt', 'yogurt'],
  ['courgette', 'zucchini'],
  ['aubergine', 'eggplant'],
  ['rocket', 'arugula'],
  ['coriander', 'cilantro'],
  ['swede', 'rutabaga'],
  ['beetroot', 'beets'],
  ['prawn', 'shrimp'],
  ['spring onion', 'scallion'],
  ['chickpea', 'garbanzo'],
  ['broad bean', 'fava bean'],
  ['butter bean', 'lima bean'],
  ['haricot bean', 'navy bean'],
  ['pak choi', 'bok choy'],
  ['wholemeal', 'whole wheat'],
  ['doughnut', 'donut'],
  ['chilli', 'chili'],
  ['pitta', 'pita'],
  ['lasagne', 'lasagna'],
  ['omelette', 'omelet'],
  ['tinned', 'canned'],
  ['porridge', 'oatmeal'],
  ['soya', 'soy'],
  ['skimmed', 'skim'],
  ['fat-free', 'nonfat'],
  ['low-fat', 'lowfat'],
  ['linseed', 'flaxseed'],
  ['filo', 'phyllo'],
  ['icing', 'frosting'],
  ['whisky', 'whiskey'],
  ['barbecue', 'bbq'],
  ['macaroni cheese', 'mac and cheese'],
  ['venison', 'deer'],
  ['beef mince', 'ground beef'],
  ['pork mince', 'ground pork'],
  ['lamb mince', 'ground lamb'],
  ['turkey mince', 'ground turkey'],
  ['chicken mince', 'ground chicken'],
  ['potato crisps', 'potato chips'],
  ['sweetcorn', 'sweet corn'],
  ['ice lolly', 'popsicle'],
];

const SYNONYM_RULES = SYNONYM_GROUPS.flatMap((group) =>
  group.map((term) => ({
    pattern: new RegExp(`(?<![\\w-])${term}s?\\b`, 'i'),
    synonyms: group.filter((synonym) => synonym !== term),
  })),
);

/** Adds the synonyms of the words in `name` to `curatedAliases`. Aliases are joined by `|`. */
export function createAliases(name: string, curatedAliases: string): string {
  const synonyms = SYNONYM_RULES.filter(({ pattern }) => pattern.test(name)).flatMap((rule) =>
    rule.synonyms.map((synonym) =>
      name.replace(rule.pattern, synonym).replaceAll(',', '').toLowerCase(),
    ),
  );
  return [...new Set([...curatedAliases.split('|'), ...synonyms])].filter(Boolean).join('|');
}
