import { writeFileSync } from 'node:fs';

import { test } from '@playwright/test';

import { getDemoPath } from './gallery';
import { runPython } from './server';

test('seed the demo company', () => {
  test.setTimeout(300_000);
  writeFileSync(getDemoPath(), runPython('-m', 'dev.seed', '--json'));
});
