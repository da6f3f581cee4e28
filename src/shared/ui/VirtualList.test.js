import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

function createList(data) {
  return <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('ignores a layout event from a cell whose index is no longer in data', () => {
  render(createList(['first', 'second']));
  const handleLayout = findLayoutHandler(screen.getByText('second'));
  screen.rerender(createList(['first']));

  expect(() => handleLayout({ nativeEvent: { layout: { width: 320, height: 44 } } })).not.toThrow();
});
