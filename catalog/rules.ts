/** A pattern and the value that it selects, or the replacement for its match. */
export type Rule<Value = string> = readonly [pattern: RegExp, value: Value];

/** Applies every rule in order, each to the output of the previous one. */
export function applyRewrites(text: string, rules: readonly Rule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Returns the value of the first rule that matches `text`. Patterns must not have the `g` flag. */
export function findRuleValue<Value>(
  text: string,
  rules: readonly Rule<Value>[],
): Value | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}

/** Converts a comma-separated list, which may span lines, to a non-capturing regex alternation. */
export function createAlternation(list: string): string {
  return `(?:${list
    .trim()
    .split(/\s*,\s*/)
    .join('|')})`;
}
