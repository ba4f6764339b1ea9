import { writeFileSync } from 'node:fs';

import { readTfjsGraph } from './convert/tfjs-graph';
import { serialise } from './convert/tflite-file';
import { translate } from './convert/translate';

const [source, target] = process.argv.slice(2);
if (!source || !target) {
  console.error('Usage: npx tsx scripts/convert-model.ts movenet-lightning.json OUT.tflite');
  process.exit(2);
}
const bytes = serialise(translate(readTfjsGraph(source)));
writeFileSync(target, bytes);
console.log(`${target}: ${bytes.length} bytes`);
