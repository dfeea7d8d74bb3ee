import AsyncStorage from '@react-native-async-storage/async-storage';

export type KeyValueStore = Pick<
  typeof AsyncStorage,
  'getAllKeys' | 'getItem' | 'setItem' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

export const keyValueStore: KeyValueStore = AsyncStorage;
