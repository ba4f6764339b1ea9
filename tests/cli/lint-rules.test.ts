import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';

// These rules need no types, which take most of a run to load.
const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });

/** Each source is linted as if it were the content of a real file in that folder. */
const FAULTS = [
  [
    'a rule that imports a service',
    'lib/rules/ladder/xp.ts',
    "export { clock } from '@/lib/services/clock';",
    'import/no-restricted-paths',
  ],
  [
    'a screen that reaches SQL',
    'components/ui/Tag.tsx',
    "export { database } from '@/lib/db';",
    'import/no-restricted-paths',
  ],
  [
    'React in a pure folder',
    'lib/rules/ladder/xp.ts',
    "export { useState } from 'react';",
    'no-restricted-imports',
  ],
  [
    'the device date outside the clock',
    'lib/hooks/queries.ts',
    'export const now = Date.now();',
    'no-restricted-syntax',
  ],
  [
    'a space outside a Text',
    'components/ui/Tag.tsx',
    "export const gap = <>{' '}</>;",
    'no-restricted-syntax',
  ],
];

for (const [fault, filePath, source, ruleId] of FAULTS) {
  test(`the linter refuses ${fault}`, async () => {
    const [{ messages }] = await eslint.lintText(`${source}\n`, { filePath });
    assert.deepEqual(
      messages.map((message) => message.ruleId),
      [ruleId],
    );
  });
}
