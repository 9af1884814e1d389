import type { Tool } from '@/packages/api/types';

/** Product names, which are the same in every language. */
export const TOOL_NAMES: Record<Tool, string> = {
  claude_code: 'Claude Code',
  cursor: 'Cursor',
  codex: 'Codex',
  gemini_cli: 'Gemini CLI',
};
