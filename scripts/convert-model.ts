import { writeFileSync } from 'node:fs';

import { createGraph } from './convert/graph';
import { addPreprocessing } from './convert/preprocess';
import { readTfjsGraph } from './convert/tfjs-graph';
import { serialise } from './convert/tflite-file';
import { addMoveNet } from './convert/translate';

const [source, target] = process.argv.slice(2);
if (!source || !target) {
  console.error('Usage: npx tsx scripts/convert-model.ts movenet-lightning.json OUT.tflite');
  process.exit(2);
}
const moveNet = readTfjsGraph(source);
const graph = createGraph();
const keypoints = addMoveNet(graph, addPreprocessing(graph), moveNet);
const bytes = serialise(graph.finish(`Converted from the TF.js weights of ${moveNet.origin}`, keypoints));
writeFileSync(target, bytes);
console.log(`${target}: ${bytes.length} bytes`);
