import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/packages/components/ui/card';
import { Icon } from '@/packages/components/ui/icon';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { useAnnouncement } from '@/packages/lib/use-announcement';
import { useColors } from '@/packages/lib/use-colors';
import { playSuccessHaptic } from '@/packages/platform/haptics';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

import { LinkTips, type WaitingStage } from './link-tips';

const HELP_DELAY_MS = 60_000;

/** A link ends at `paired` if the account had activity before, since no first event follows. */
type LinkStage = WaitingStage | 'paired' | 'reporting';

type StepState = 'upcoming' | 'waiting' | 'done';

const STEP_STATES: Record<LinkStage, Record<WaitingStage, StepState>> = {
  pairing: { pairing: 'waiting', firstEvent: 'upcoming' },
  firstEvent: { pairing: 'done', firstEvent: 'waiting' },
  paired: { pairing: 'done', firstEvent: 'upcoming' },
  reporting: { pairing: 'done', firstEvent: 'done' },
};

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
  const { t } = useTranslation();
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

function DelayedHelp({ stage }: { stage: WaitingStage }): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), HELP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View className="mx-1.5 mt-1 gap-3 border-t border-border pb-1.5 pt-3">
      <Text role="heading" variant="label">
        {t('devices.helpTitle')}
      </Text>
      <LinkTips stage={stage} />
    </View>
  );
}

interface LinkChecklistProps {
  stage: LinkStage;
  deviceName?: string;
}

/** The two things to do on the computer, checked as they happen. A long wait adds help. */
export function LinkChecklist({ stage, deviceName }: LinkChecklistProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-1 p-1.5">
      <ChecklistStep
        state={STEP_STATES[stage].pairing}
        sprite="glyph/computer"
        title={t('devices.steps.pairing.title')}
        description={t('devices.steps.pairing.description')}
        doneTitle={t('devices.steps.pairing.done', { name: deviceName })}
      />
      <ChecklistStep
        state={STEP_STATES[stage].firstEvent}
        sprite="glyph/bolt"
        title={t('devices.steps.firstEvent.title')}
        description={t('devices.steps.firstEvent.description')}
        doneTitle={t('devices.steps.firstEvent.done')}
      />
      {(stage === 'pairing' || stage === 'firstEvent') && <DelayedHelp stage={stage} />}
    </Card>
  );
}
