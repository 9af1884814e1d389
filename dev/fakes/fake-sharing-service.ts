import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { SharingService } from '@/packages/platform/sharing';

export interface SharedContent {
  kind: 'text' | 'image' | 'file';
  /** The text, the image's data URI or the file's JSON. */
  content: string;
}

export class FakeSharingService implements SharingService {
  readonly sharedContents: SharedContent[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedContents.push({ kind: 'text', content: text });
  }

  async shareViewAsImage(view: RefObject<View | null>): Promise<void> {
    const content = await captureRef(view, { format: 'png', result: 'data-uri' });
    this.sharedContents.push({ kind: 'image', content });
  }

  async shareJsonFile(_fileName: string, json: string): Promise<void> {
    this.sharedContents.push({ kind: 'file', content: json });
  }
}
