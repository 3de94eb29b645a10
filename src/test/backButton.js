import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Emits the native event, which only Android's `BackHandler` receives: use it in `*.test.android.js`. */
export const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
