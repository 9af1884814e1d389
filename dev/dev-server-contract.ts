export const DEFAULT_SERVER_PORT = '8080';

export interface TestAccount {
  email: string;
  description: string;
}
