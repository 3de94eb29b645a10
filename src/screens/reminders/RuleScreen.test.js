import { screen } from '@testing-library/react-native';

import { mockRequest } from '../../test/mockServer';
import { buildFeedItem, buildPage, buildRule } from '../../test/reminderFixtures';
import { renderScreen } from '../../test/renderScreen';
import { RuleScreen } from './RuleScreen';

it('lists the timeline by time, newest first', async () => {
  const entries = [
    buildFeedItem({ id: 2, at: '2026-03-02T09:00:00Z', text: 'Older entry' }),
    buildFeedItem({ id: 1, at: '2026-03-04T09:00:00Z', text: 'Newer entry' }),
  ];
  mockRequest('GET /follow-rules/rule', buildRule());
  mockRequest('GET /follow-rules/rule/timeline', buildPage(entries));
  renderScreen(<RuleScreen />, { id: 'rule' });
  const [firstRow] = await screen.findAllByRole('button', { name: /entry/ });
  expect(firstRow).toHaveTextContent(/Newer entry/);
});
