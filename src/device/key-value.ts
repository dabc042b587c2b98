import {
  type AsyncStorage,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';

export type KeyValue = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'removeMany'
>;

export const keyValue: KeyValue = createAsyncStorage('hk-life-q');
