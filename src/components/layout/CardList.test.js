import { act, render, screen } from '@testing-library/react-native';

import { Text } from '../ui/Text';
import { CardList } from './CardList';

const buildList = (ids) => (
  <CardList
    renderItem={({ id }) => <Text>{id}</Text>}
    sections={[{ key: 'items', items: ids.map((id) => ({ id })) }]}
  />
);

function getCellLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

it.each([
  ['was removed', ['first']],
  ['moved to a lower index', ['third']],
])('survives a late layout event from a row that %s', async (_, remainingIds) => {
  render(buildList(['first', 'second', 'third']));
  await screen.findByText('third');
  const handleLayout = getCellLayoutHandler('third');
  await act(async () => screen.rerender(buildList(remainingIds)));

  const event = { nativeEvent: { layout: { width: 400, height: 60 } } };
  expect(() => act(() => handleLayout(event))).not.toThrow();
});
