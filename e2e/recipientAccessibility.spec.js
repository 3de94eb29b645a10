import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { RECIPIENT_FLOWS } from './support/recipientStates';

async function expectNoViolations(page, stateName) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations, `axe violations in ${stateName}, ${colorScheme}`).toEqual([]);
  }
}

for (const [topic, visitStates] of Object.entries(RECIPIENT_FLOWS)) {
  test(`the pages of ${topic} pass axe in both themes`, ({ owner, openApp }) =>
    visitStates({ owner, openApp, onState: expectNoViolations }));
}
