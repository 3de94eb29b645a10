import { adapters } from '../adapters/registry';
import { refreshPermission, requestPermissionOnce } from './permission';

it('is undetermined before the first request', async () => {
  expect(await refreshPermission()).toBe('undetermined');
});

describe('after a refusal that Android would allow to be asked again', () => {
  beforeEach(async () => {
    adapters.notifications.promptAnswer = 'undetermined';
    await requestPermissionOnce();
  });

  it('is denied', async () => {
    expect(await refreshPermission()).toBe('denied');
  });

  it('does not prompt again', async () => {
    await requestPermissionOnce();
    expect(adapters.notifications.promptCount).toBe(1);
  });

  it('is granted once the user allows it in the settings', async () => {
    adapters.notifications.permission = 'granted';
    expect(await refreshPermission()).toBe('granted');
  });
});
