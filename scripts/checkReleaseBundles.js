const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const BYTES_PER_MB = 1_000_000;
const MAX_BYTECODE_MB = 7;
const MAX_ASSETS_MB = 1.2;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\//;

function readExportedJson(file) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));
}

function checkSources(platform, bundle) {
  const { sources } = readExportedJson(`${bundle}.map`);
  // With another path format, DEVELOPMENT_SOURCE_PATTERN would match nothing and always pass.
  assert.ok(sources.includes('/src/App.jsx'), `The ${platform} source map lacks /src/App.jsx.`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.equal(
    developmentSources.length,
    0,
    `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
  );
}

function checkSize(label, files, maxMb) {
  const sizeBytes = files.reduce(
    (sum, file) => sum + statSync(path.join(OUTPUT_DIRECTORY, file)).size,
    0,
  );
  const sizeMb = sizeBytes / BYTES_PER_MB;
  console.log(`${label}: ${sizeMb.toFixed(2)} MB (limit ${maxMb} MB)`);
  assert.ok(sizeMb <= maxMb, `${label}: ${sizeBytes} bytes exceeds ${maxMb} MB.`);
}

execSync(
  `npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const assetFiles = assets.map((asset) => asset.path);
  checkSources(platform, bundle);
  checkSize(`${platform} bytecode`, [bundle], MAX_BYTECODE_MB);
  checkSize(`${platform} assets`, assetFiles, MAX_ASSETS_MB);
}
