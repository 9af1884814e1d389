import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSessionStatus } from '@/packages/api/queries/sessions';
import type { AgentSession } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { useFormatters } from '@/packages/lib/formatters';
import { TOOL_NAMES } from '@/packages/lib/tool-names';

import { AGENT_POSES } from '../actors/agent-actor';
import { SpriteAnimation } from '../scene/scene-sprite';

import { DetailsHeader } from './details-header';

interface AgentDetailsProps {
  session: AgentSession;
  onClose: () => void;
}

export function AgentDetails({ session, onClose }: AgentDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const { id, tool, project, state, deviceName, activeMinutes } = session;
  const lines = [
    [TOOL_NAMES[tool], t(`sessions.status.${getSessionStatus(session)}`)],
    [deviceName, formatDuration(activeMinutes)],
  ];

  function openSession(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Activity', params: { sessionId: id } });
  }

  return (
    <>
      <DetailsHeader
        title={project || t('sessions.noProject')}
        subtitle={lines.map((parts) => parts.join(' · ')).join('\n')}
        onClose={onClose}
      >
        <SpriteAnimation name={`agent/${tool}-${AGENT_POSES[state]}`} frameDuration={3} />
      </DetailsHeader>
      <Button
        variant="secondary"
        size="compact"
        icon="pulse-outline"
        label={t('garden.agent.open')}
        onPress={openSession}
      />
    </>
  );
}
