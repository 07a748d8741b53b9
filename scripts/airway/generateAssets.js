import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { loadAirway } from '../../airway/model';
import airwayRecords from '../../assets/airway.json';
import { computeAirwayFingerprint } from './fingerprint';
import { generateMesh } from './mesh';
import { generateTextures } from './textures';

const OUTPUT_DIRECTORY = path.resolve('assets/generated');

function writeAsset(fileName, contents) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(contents)}\n`);
}

async function generateAssets() {
  loadAirway(airwayRecords);
  writeAsset('mucosaTextures.json', generateTextures());
  writeAsset('airwayMesh.json', {
    fingerprint: computeAirwayFingerprint(),
    ...(await generateMesh()),
  });
}

generateAssets();
