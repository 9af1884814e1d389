import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { themeColors, type Colors } from './theme.config';

/** Tailwind's opacity modifiers, as in `bg-background/90`, need "15 23 42" in place of "#0F172A". */
function formatChannels(hexColor: string): string {
  return Buffer.from(hexColor.slice(1), 'hex').join(' ');
}

function createVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--color-${token}`, formatChannels(color)]),
  );
}

export default {
  content: ['./app/**/*.tsx', './packages/**/*.{ts,tsx}', './dev/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no typings.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: {
        ...Object.fromEntries(
          Object.keys(themeColors.light).map((token) => [
            token,
            `rgb(var(--color-${token}) / <alpha-value>)`,
          ]),
        ),
        // Tailwind's base styles give placeholders this color.
        gray: { 400: 'rgb(var(--color-muted))' },
      },
      borderRadius: { '3xl': '20px' },
    },
  },
  plugins: [
    plugin(({ addBase }) => {
      addBase({
        ':root': createVariables(themeColors.light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(themeColors.dark) },
      });
    }),
  ],
} satisfies Config;
