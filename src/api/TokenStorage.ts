import type {Schemas} from './types';

export type Tokens = Omit<Schemas['AuthResponse'], 'user'>;

export interface TokenStorage {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
