/** The hues that programmers know from GitHub, at a lightness that suits both color schemes. */
const LANGUAGE_COLORS = new Map(
  Object.entries({
    C: '#7D8CA3',
    'C#': '#8B5CF6',
    'C++': '#F34B7D',
    CSS: '#A071D6',
    Dart: '#00B4AB',
    Elixir: '#9A6FB0',
    Go: '#22C1E8',
    HTML: '#E34C26',
    Java: '#B07219',
    JavaScript: '#E9CB2F',
    JSON: '#A3A34B',
    Kotlin: '#A97BFF',
    Markdown: '#6C8CF0',
    PHP: '#7A86B8',
    Python: '#4B9CC9',
    Ruby: '#CC342D',
    Rust: '#DEA584',
    SCSS: '#C6538C',
    Shell: '#7BCB45',
    SQL: '#E38C00',
    Svelte: '#FF5A26',
    Swift: '#F05138',
    TypeScript: '#3178C6',
    Vue: '#41B883',
    YAML: '#D9565B',
  }),
);

const DEFAULT_COLOR = '#A3AFC2';

export function getLanguageColor(language: string): string {
  return LANGUAGE_COLORS.get(language) ?? DEFAULT_COLOR;
}
