import { YOGHURT_RECORD } from '../../../test/sampleCatalogFood';
import { createCatalogEntry } from '../../domain/search/catalogEntry';
import { parseCandidates, serializeCandidate } from './candidateJson';

test('parseCandidates restores every field of a serialized candidate', () => {
  const row = { ...YOGHURT_RECORD, aliases: 'plain yogurt', gramsPerMl: 1.04 };
  const { candidate } = createCatalogEntry(row, 0);

  expect(parseCandidates(serializeCandidate(candidate))).toEqual([candidate]);
});
