import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { useSignedInUserId } from '@/packages/api/auth-context';
import { useUser } from '@/packages/api/queries/user';
import { SignedInBoundary } from '@/packages/features/auth/signed-in-boundary';
import { useSignedOutReset } from '@/packages/features/auth/use-signed-out-reset';

import { LinkComputerScreen } from '../screens/link-computer-screen';
import { ProfileScreen } from '../screens/profile-screen';
import { SignInScreen } from '../screens/sign-in-screen';
import { VerifyCodeScreen } from '../screens/verify-code-screen';

import { linking } from './linking';
import { MainStack } from './main-stack';
import { Stack, STACK_OPTIONS } from './stack';
import { useNavigationTheme } from './use-navigation-theme';

export function RootNavigator(): ReactNode {
  const userId = useSignedInUserId();

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  if (!userId) return <SignInNavigator />;
  return (
    <SignedInBoundary>
      <SignedInNavigator />
    </SignedInBoundary>
  );
}

function SignInNavigator(): ReactNode {
  useSignedOutReset();
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function SignedInNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const { displayName } = useUser();
  const [isOnboarding, setIsOnboarding] = useState(displayName === '');

  if (isOnboarding) return <OnboardingNavigator onFinish={() => setIsOnboarding(false)} />;
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <MainStack />
    </NavigationContainer>
  );
}

function OnboardingNavigator({ onFinish }: { onFinish: () => void }): ReactNode {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="LinkComputer">
          {() => <LinkComputerScreen onFinish={onFinish} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
