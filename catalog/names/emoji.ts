import { findRuleValue, type Rule } from '../rules';

const EMOJI_RULES: Record<string, Rule[]> = {
  '0100': [
    [/cheese/i, '🧀'],
    [/egg/i, '🥚'],
  ],
};

export function findEmoji(name: string, groupCode: string): string | undefined {
  return findRuleValue(name, EMOJI_RULES[groupCode] ?? []);
}
