import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
/** The Hermes compiler has no build for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7;
const DEVELOPMENT_MODULE_PATTERN = /^\/?(dev|test|e2e|bench|catalog|scripts)\/|\.test\.tsx?$/;
const EXPECTED_FONTS = ['Inter_500Medium', 'Inter_600SemiBold', 'Inter_700Bold', 'Ionicons'];

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  assert(sources.includes('/src/App.tsx'), `${platform} source map must list /src/App.tsx`);
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  assert.deepEqual(developmentModules, []);

  if (!HAS_HERMES_COMPILER) {
    console.log(`${platform}: bytecode size is not checked on ${process.arch}`);
    return;
  }
  assert.equal(path.extname(bundlePath), '.hbc');
  const sizeMb = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / BYTES_PER_MB;
  assert(
    sizeMb <= MAX_BYTECODE_MB,
    `${platform} bytecode must be at most ${MAX_BYTECODE_MB} MB, received ${sizeMb}`,
  );
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`);
}

function checkAssets(): void {
  const assets = Object.values(
    readOutputJson<Record<string, { name: string; type: string }>>('assetmap.json'),
  );
  const listAssetNames = (type: string): string[] =>
    assets.filter((asset) => asset.type === type).map((asset) => asset.name);
  assert.deepEqual(listAssetNames('ttf').sort(), EXPECTED_FONTS);
  assert.deepEqual(listAssetNames('csv'), ['foods']);
}

/** Exports both platforms, and checks their modules, size and assets. */
export function checkBundles(): void {
  const flags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  if (!HAS_HERMES_COMPILER) flags.push('--no-bytecode');
  runCommand('expo', ['export', ...flags, '--source-maps', '--dump-assetmap']);
  const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
  for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform].bundle);
  checkAssets();
}
