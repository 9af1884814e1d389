import { useMutation } from '@tanstack/react-query';
import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useServices } from '@/packages/platform/services';

import { useShowToast } from '../toast';

interface CardSharing {
  /** For `<CardCaptureLayer>`. */
  cardRef: RefObject<View | null>;
  shareCard: () => void;
  isSharing: boolean;
}

export function useCardSharing(): CardSharing {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useShowToast();
  const cardRef = useRef<View>(null);
  const { mutate, isPending } = useMutation({
    meta: { suppressErrorToast: true },
    mutationFn: () => sharing.shareViewAsImage(cardRef),
    onError: () => showToast(t('recap.shareFailed'), 'error'),
  });

  return { cardRef, shareCard: mutate, isSharing: isPending };
}
