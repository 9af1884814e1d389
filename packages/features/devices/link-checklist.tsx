import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useAgentSessions } from '@/packages/api/queries/sessions';
import type { Device } from '@/packages/api/types';
import { Card } from '@/packages/components/ui/card';
import { Icon } from '@/packages/components/ui/icon';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { useAnnouncement } from '@/packages/lib/use-announcement';
import { useColors } from '@/packages/lib/use-colors';
import { playSuccessHaptic } from '@/packages/platform/haptics';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

import { LinkTips, type LinkStep } from './link-tips';

const HELP_DELAY_MS = 60_000;

type StepState = 'upcoming' | 'waiting' | 'done';

interface ChecklistStepProps {
  state: StepState;
  sprite: SpriteName;
  title: string;
  description: string;
  doneTitle: string;
}

function ChecklistStep({
  state,
  sprite,
  title,
  description,
  doneTitle,
}: ChecklistStepProps): ReactNode {
  const colors = useColors();
  const isDone = state === 'done';
  useAnnouncement(isDone ? doneTitle : undefined);

  useEffect(() => {
    if (isDone) playSuccessHaptic();
  }, [isDone]);

  return (
    <View
      accessible
      className={mergeClasses(
        'min-h-[52px] flex-row items-center gap-3 rounded-2xl px-2.5 py-1.5',
        isDone && 'bg-success-tint',
      )}
    >
      <View className="w-9 items-center">
        <Sprite name={sprite} />
      </View>
      <View className="flex-1">
        <Text variant="label" className={isDone ? 'text-success' : undefined}>
          {isDone ? doneTitle : title}
        </Text>
        {!isDone && <Text variant="caption">{description}</Text>}
      </View>
      {state === 'upcoming' && <Icon name="ellipse-outline" size={24} color="border" />}
      {state === 'waiting' && (
        <ActivityIndicator aria-hidden style={{ width: 24 }} color={colors['success-fill']} />
      )}
      {isDone && <Icon name="checkmark-circle" size={24} color="success" />}
    </View>
  );
}

function DelayedHelp({ step }: { step: LinkStep }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), HELP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View className="mx-1.5 mt-1 gap-3 border-t border-border pb-2 pt-3">
      <Text role="heading" variant="label">
        {t('devices.helpTitle')}
      </Text>
      <LinkTips step={step} />
    </View>
  );
}

/** A session names its computer, and an earlier link of that computer has the same name. */
function useHasReported(device: Device | undefined): boolean {
  const { data: sessions } = useAgentSessions();
  if (!device || !sessions) return false;
  return sessions.some(
    ({ deviceName, lastEventAt }) =>
      deviceName === device.name && Date.parse(lastEventAt) >= Date.parse(device.createdAt),
  );
}

/** The two things to do on the computer, checked as they happen. `device` is set once paired. */
export function LinkChecklist({ device }: { device?: Device }): ReactNode {
  const { t } = useTranslation();
  const hasReported = useHasReported(device);
  const firstEventState = hasReported ? 'done' : 'waiting';

  return (
    <Card className="gap-1 p-1.5">
      <ChecklistStep
        state={device ? 'done' : 'waiting'}
        sprite="glyph/computer"
        title={t('devices.steps.pairing.title')}
        description={t('devices.steps.pairing.description')}
        doneTitle={t('devices.steps.pairing.done', { name: device?.name })}
      />
      <ChecklistStep
        state={device ? firstEventState : 'upcoming'}
        sprite="glyph/bolt"
        title={t('devices.steps.firstEvent.title')}
        description={t('devices.steps.firstEvent.description')}
        doneTitle={t('devices.steps.firstEvent.done')}
      />
      {!hasReported && <DelayedHelp step={device ? 'firstEvent' : 'pairing'} />}
    </Card>
  );
}
