import { createAliases } from './aliases';

describe('createAliases', () => {
  test('adds the US form of the whole name', () => {
    expect(createAliases('Greek yoghurt', '')).toBe('greek yogurt');
  });

  test('keeps the curated aliases first, without duplicates', () => {
    expect(createAliases('Courgette', 'zoodles|zucchini')).toBe('zoodles|zucchini');
  });

  test('matches whole words only', () => {
    expect(createAliases('Pitanga', '')).toBe('');
  });
});
