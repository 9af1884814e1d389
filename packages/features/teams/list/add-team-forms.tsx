import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { clearInitialURL } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type TextInputProps } from 'react-native';

import { getErrorCode, type ApiErrorCode } from '@/packages/api/api-error';
import { useCreateTeam, useJoinTeam } from '@/packages/api/queries/teams';
import type { Team } from '@/packages/api/types';
import { ErrorBanner } from '@/packages/components/error-banner';
import { Button } from '@/packages/components/ui/button';
import { Text } from '@/packages/components/ui/text';
import { TextField } from '@/packages/components/ui/text-field';
import { splitFormError } from '@/packages/lib/form-error';
import { playSuccessHaptic } from '@/packages/platform/haptics';

import { InvitationScene } from './invitation-scene';
import { extractInviteCode } from './invite-code';
import { TeamLimitNotice } from './team-limit-notice';

/** In a shorter window, the scene would push the button under the keyboard. */
const MIN_SCENE_WINDOW_HEIGHT = 780;

const FIELD_ERROR_CODES: ApiErrorCode[] = [
  'invalid_team_name',
  'name_not_allowed',
  'invalid_invite_code',
  'team_full',
];

export function CreateTeamForm(): ReactNode {
  return <AddTeamForm mode="create" mutation={useCreateTeam()} />;
}

export function JoinTeamForm({ initialCode }: { initialCode?: string }): ReactNode {
  // Otherwise the link that opened this form would open it again for the next user who signs in.
  useEffect(() => {
    clearInitialURL();
  }, []);

  return (
    <AddTeamForm
      mode="join"
      mutation={useJoinTeam()}
      initialText={initialCode}
      parseText={extractInviteCode}
      inputProps={{
        autoCapitalize: 'characters',
        autoComplete: 'off',
        keyboardType: 'ascii-capable',
        className: 'text-center text-[24px] font-semibold tracking-[4px]',
      }}
    />
  );
}

interface AddTeamFormProps {
  mode: 'create' | 'join';
  mutation: UseMutationResult<Team, Error, string>;
  initialText?: string;
  parseText?: (text: string) => string;
  inputProps?: TextInputProps;
}

function AddTeamForm({
  mode,
  mutation,
  initialText = '',
  parseText = (text) => text,
  inputProps,
}: AddTeamFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasScene = useWindowDimensions().height >= MIN_SCENE_WINDOW_HEIGHT;
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { text: initialText } });
  const { fieldMessage, bannerError } = splitFormError(mutation.error, FIELD_ERROR_CODES);
  const isAtLimit = getErrorCode(bannerError) === 'team_limit_reached';

  function openTeam(team: Team): void {
    playSuccessHaptic();
    navigation.dispatch(StackActions.replace('TeamDetail', { teamId: team.id }));
  }

  const submitForm = handleSubmit(({ text }) => {
    if (!mutation.isPending) mutation.mutate(text, { onSuccess: openTeam });
  });

  return (
    <>
      {hasScene && <InvitationScene />}
      <TextField
        autoFocus={initialText === ''}
        control={control}
        name="text"
        label={t(`teams.${mode}.label`)}
        placeholder={t(`teams.${mode}.placeholder`)}
        requiredMessage={t(`teams.${mode}.required`)}
        errorMessage={fieldMessage}
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={(text) => setValue('text', parseText(text))}
        onSubmitEditing={submitForm}
        {...inputProps}
      />
      {isAtLimit ? <TeamLimitNotice /> : <ErrorBanner error={bannerError} />}
      <Button
        label={t(`teams.${mode}.submit`)}
        isLoading={mutation.isPending}
        onPress={submitForm}
      />
      <Text variant="caption" className="px-2 text-center">
        {t(`teams.${mode}.description`)}
      </Text>
    </>
  );
}
