import {NativeModules} from 'react-native';

// .babelrc.js replaces this variable, and requires it in a release bundle.
declare const process: {env: {BERM_API_URL?: string}};

const DEBUG_API_PORT = 8000;

/** An emulator or a phone reaches the API at the host where it reaches Metro. */
export function getDebugApiUrl(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEBUG_API_PORT}`;
}

export function getApiUrl(): string {
  return (process.env.BERM_API_URL || getDebugApiUrl()).replace(/\/$/, '');
}
