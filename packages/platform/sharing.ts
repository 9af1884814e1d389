import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { RefObject } from 'react';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Each `share` method opens the system's share sheet. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareViewAsImage(view: RefObject<View | null>): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** The files of `shareJsonFile` stay until this call, because an Android app reads them later. */
  deleteSharedFiles(): Promise<void>;
}

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

export const sharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareViewAsImage(view) {
    const uri = await captureRef(view, { format: 'png' });
    await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareJsonFile(fileName, json) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
