import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text } from 'react-native';

import { RemoteImage } from './RemoteImage';

const fallback = <Text>fallback</Text>;

function renderFailedImage() {
  render(<RemoteImage url="https://store.example/broken.png" fallback={fallback} />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
}

test('a picture that fails to load is replaced by the fallback', () => {
  renderFailedImage();

  expect(screen.getByText('fallback')).toBeOnTheScreen();
});

test('a recycled row loads its new picture after an earlier one failed', () => {
  renderFailedImage();

  screen.rerender(<RemoteImage url="https://store.example/next.png" fallback={fallback} />);

  expect(screen.queryByText('fallback')).toBeNull();
});
