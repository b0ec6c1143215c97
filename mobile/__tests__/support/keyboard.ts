import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { advanceTime } from './renderApp';

export async function showKeyboard(): Promise<void> {
  act(() =>
    DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates: { screenY: 500, height: 344 } }),
  );
  await advanceTime(0);
}
