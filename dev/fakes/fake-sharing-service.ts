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
  readonly storedFileNames = new Set<string>();

  private readonly listeners = new Set<(content: SharedContent) => void>();

  async shareText(text: string): Promise<void> {
    this.recordContent({ kind: 'text', content: text });
  }

  async shareViewAsImage(view: RefObject<View | null>): Promise<void> {
    const content = await captureRef(view, { format: 'png', result: 'data-uri' });
    this.recordContent({ kind: 'image', content });
  }

  async shareJsonFile(fileName: string, json: string): Promise<void> {
    this.storedFileNames.add(fileName);
    this.recordContent({ kind: 'file', content: json });
  }

  async deleteSharedFiles(): Promise<void> {
    this.storedFileNames.clear();
  }

  addShareListener(listener: (content: SharedContent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private recordContent(content: SharedContent): void {
    this.sharedContents.push(content);
    this.listeners.forEach((listener) => listener(content));
  }
}
