import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { generatedReport } from './accuracy/generated';
import { measure } from './accuracy/measure';
import { report } from './accuracy/report';
import { VARIANTS, type Variant } from './accuracy/variants';
import { complain, numberOption, typedPath } from './terminal';

const NAMES = Object.keys(VARIANTS) as Variant[];
const USAGE = `Usage: npm run accuracy -- [--variant ${NAMES.join('|')}|all] [--jobs N] [--generated] [DIR...]`;

function variantsNamed(typed: string): Variant[] {
  const wanted = typed.toLowerCase().replace(/\s/g, '');
  const variants = NAMES.filter((name) => wanted === 'all' || wanted === name);
  if (variants.length === 0) throw new Error(`unknown variant "${typed}". ${USAGE}`);
  return variants;
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', default: 'plain' },
      jobs: { type: 'string', default: String(availableParallelism()) },
      generated: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0 && !values.generated)
    throw new Error(`give one or more folders, each with a labels.json, or --generated. ${USAGE}`);
  const jobs = numberOption('jobs', values.jobs, 1, 1024);
  const dirs = positionals.map((dir) => typedPath('accuracy', dir));
  for (const variant of dirs.length > 0 ? variantsNamed(values.variant) : []) {
    console.log(`${report(variant, await measure(dirs, variant, jobs))}\n`);
  }
  if (values.generated) console.log(generatedReport());
}

main().catch((error: Error) => {
  complain(`accuracy: ${error.message}`);
  // Other clips may still be in the model's processes, which end with this one.
  process.exit();
});
