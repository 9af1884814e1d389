import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

/** Gives the browser preview a phone's width and line breaking. */
export function PhoneFrame({ children }: { children: ReactNode }): ReactNode {
  return Platform.OS === 'web' ? <BrowserFrame>{children}</BrowserFrame> : children;
}

function BrowserFrame({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTranslation().i18n;

  useEffect(() => {
    document.documentElement.lang = language;
    // The equivalent of `lineBreakStrategyIOS="hangul-word"`.
    document.documentElement.style.wordBreak = language === 'ko' ? 'keep-all' : 'normal';
  }, [language]);

  return (
    <View className="flex-1 items-center bg-border">
      <View className="w-full max-w-[430px] flex-1 overflow-hidden bg-background">{children}</View>
    </View>
  );
}
