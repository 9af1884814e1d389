import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A temporary home directory with Claude Code's config directory and a cleared environment. */
export class TestComputer {
  private readonly homeDirectory = mkdtempSync(join(tmpdir(), 'mossbit-home-'));

  constructor() {
    mkdirSync(join(this.homeDirectory, '.claude'));
    mkdirSync(join(this.homeDirectory, 'shop'));
  }

  runCommand(command: string, input = '') {
    const env = { HOME: this.homeDirectory, PATH: '/usr/bin:/bin' };
    return execFileSync('/bin/sh', ['-c', command], { cwd: this.homeDirectory, env, input });
  }

  /** Runs the command that pairing registered, as Claude Code does after editing a file. */
  reportEdit() {
    const settingsPath = join(this.homeDirectory, '.claude/settings.json');
    const { hooks } = JSON.parse(readFileSync(settingsPath, 'utf8'));
    const cwd = join(this.homeDirectory, 'shop');
    const payload = {
      session_id: 'session-1',
      cwd,
      hook_event_name: 'PostToolUse',
      tool_name: 'Edit',
      tool_input: { file_path: join(cwd, 'cart.ts') },
      tool_response: {},
    };
    this.runCommand(hooks.PostToolUse[0].hooks[0].command, JSON.stringify(payload));
  }

  removeHomeDirectory() {
    rmSync(this.homeDirectory, { recursive: true, maxRetries: 3 });
  }
}
