import { fireEvent, render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 64 } } };

test('a mounted cell reports its layout', async () => {
  const onLayout = jest.fn();
  await render(<ListCell aria-label="Row" onLayout={onLayout} />);

  await fireEvent(screen.getByLabelText('Row'), 'layout', layoutEvent);

  expect(onLayout).toHaveBeenCalledWith(layoutEvent);
});

test('a layout event that arrives after the cell is removed is dropped', async () => {
  const onLayout = jest.fn();
  await render(<ListCell aria-label="Row" onLayout={onLayout} />);
  const sendLayoutEvent = screen.getByLabelText('Row').props.onLayout;
  await screen.unmount();

  sendLayoutEvent(layoutEvent);

  expect(onLayout).not.toHaveBeenCalled();
});
