import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The app's one key-value database. Keep each value under 2 MB for Android. */
export const storage = createAsyncStorage('berm');

/** Sign-out removes every key that starts with this prefix. */
export const ACCOUNT_KEY_PREFIX = 'account/';
