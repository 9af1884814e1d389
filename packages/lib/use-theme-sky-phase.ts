import { useColorScheme } from 'react-native';

/** The sky of a picture that follows no clock: a daytime sky would glare on a dark page. */
export function useThemeSkyPhase(): 'day' | 'night' {
  return useColorScheme() === 'dark' ? 'night' : 'day';
}
