import * as Clipboard from 'expo-clipboard';

export interface ClipboardService {
  /** Resolves to whether the text was copied. */
  copyText(text: string): Promise<boolean>;
}

export const clipboard: ClipboardService = {
  copyText: (text) => Clipboard.setStringAsync(text),
};
