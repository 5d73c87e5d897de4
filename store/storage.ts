import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import { persistReducer, type PersistConfig, type Storage } from 'redux-persist';

/** The keychain or keystore. A browser has neither, and keeps secrets in its origin's storage. */
export const secretStorage: Storage =
  Platform.OS === 'web'
    ? AsyncStorage
    : { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync };

/** Makes a slice outlast a restart. */
export function kept<State>(
  key: string,
  reducer: Reducer<State>,
  config: Partial<PersistConfig<State>> = {},
) {
  // With a timeout, a slow read would be taken for an empty one and then overwritten.
  return persistReducer(
    { key, keyPrefix: 'brifka.', version: 1, timeout: 0, storage: AsyncStorage, ...config },
    reducer,
  );
}
