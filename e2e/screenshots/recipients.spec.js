import { test } from '../support/fixtures';
import { captureScreen } from '../support/gallery';
import { RECIPIENT_FLOWS } from '../support/recipientStates';
import { DESKTOP } from '../support/shares';

for (const [topic, visitStates] of Object.entries(RECIPIENT_FLOWS)) {
  test(`${topic} on a phone`, ({ owner, openApp }) =>
    visitStates({
      owner,
      openApp,
      onState: (page, stateName) => captureScreen(page, `recipient-phone-${stateName}`),
    }));
}

for (const topic of ['admission', 'confirmation', 'page images']) {
  test(`${topic} on a desktop`, ({ owner, openApp }) =>
    RECIPIENT_FLOWS[topic]({
      owner,
      openApp: (user, href) => openApp(user, href, DESKTOP),
      onState: (page, stateName) => captureScreen(page, `recipient-desktop-${stateName}`),
    }));
}
