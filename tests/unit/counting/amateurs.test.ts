import { AMATEURS, fromAround } from '@/tests/support/bodies';

import { miscounts } from './readings';

test.each(AMATEURS.map(([name, id, ...rest]) => [id, name, ...rest] as const))(
  '%s counts %s',
  (id, _, motion, yaws) => {
    expect(miscounts(id, fromAround(motion, yaws), 4)).toEqual([]);
  },
);
