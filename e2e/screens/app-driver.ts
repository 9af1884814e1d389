import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { Scenario } from '@/dev/in-memory-server/in-memory-server';

/** A Thursday in spring, which is the fixtures' season. */
const DATE = '2027-04-22';
const START_TIME = '15:20';

/** A translation key, or a pattern for text that comes from the fixtures. */
type Label = string | RegExp;

/** Operates the preview on the in-memory server, in any language. */
export class AppDriver {
  private scenario?: Scenario;
  private isClockPaused = false;

  constructor(
    readonly page: Page,
    private readonly language: string,
  ) {}

  async openScenario(scenario: Scenario) {
    this.scenario = scenario;
    await this.setTime(START_TIME);
    await this.page.goto(`/?scenario=${scenario}`);
    await this.page.addStyleTag({ content: 'button[aria-label="Dev menu"] { display: none }' });
    await this.page.getByRole('tablist').waitFor();
  }

  setTime(time: string) {
    return this.page.clock.setSystemTime(`${DATE}T${time}:00Z`);
  }

  async pauseClock() {
    this.isClockPaused = true;
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 60_000);
  }

  async pressButtons(...labels: Label[]) {
    for (const label of labels) await this.pressControl('button', label);
  }

  openTab(name: 'garden' | 'forest' | 'activity' | 'teams') {
    return this.pressControl('tab', `common.tabs.${name}`);
  }

  selectOption(label: Label) {
    return this.pressControl('radio', label);
  }

  fillField(label: Label, text: string) {
    return this.page.getByRole('textbox', { name: this.createPattern(label) }).fill(text);
  }

  waitForText(label: Label) {
    const matches = this.page.getByText(this.createPattern(label));
    return matches.filter({ visible: true }).last().waitFor();
  }

  waitForButton(label: Label) {
    return this.page.getByRole('button', { name: this.createPattern(label) }).waitFor();
  }

  openDevMenu() {
    return this.page.getByLabel('Dev menu').dispatchEvent('click');
  }

  /** Makes each route, such as `GET /garden`, answer with its body, and refetches every query. */
  replaceResponses(bodiesByRoute: Record<string, unknown>) {
    return this.page.evaluate((entries) => {
      const server = globalThis.inMemoryServer;
      for (const [route, body] of entries) server.handlers[route] = () => body;
      server.realtime.emitServerEvent('connect');
    }, Object.entries(bodiesByRoute));
  }

  failRoute(route: string, status?: number, code?: string) {
    return this.page.evaluate(
      (args) => globalThis.inMemoryServer.failRoute(...args),
      [route, status, code],
    );
  }

  /** Lets failing or stalled `routes` answer again, and refetches every query. */
  restoreRoutes(routes: string[]) {
    return this.page.evaluate((names) => {
      const server = globalThis.inMemoryServer;
      for (const route of names) server.restoreRoute(route);
      server.realtime.emitServerEvent('connect');
    }, routes);
  }

  updateUser(changes: object) {
    return this.page.evaluate((fields) => {
      const server = globalThis.inMemoryServer;
      Object.assign(server.state.user, fields);
      server.realtime.emitServerEvent('connect');
    }, changes);
  }

  /** Resolves once the data and images have loaded, and the layout has stopped changing. */
  async waitUntilRendered() {
    if (this.scenario !== 'loading') {
      const name = this.createPattern('common.loading');
      await this.page.getByRole('progressbar', { name }).first().waitFor({ state: 'hidden' });
    }
    await this.page.evaluate(async (isClockPaused) => {
      const STABLE_FRAME_COUNT = 4;
      let previousHtml;
      for (let frameCount = 0; frameCount < STABLE_FRAME_COUNT; frameCount++) {
        await Promise.allSettled([
          ...[...document.images].filter((image) => !image.complete).map((image) => image.decode()),
          ...document
            .getAnimations()
            .filter((animation) => animation.effect.getTiming().iterations !== Infinity)
            .map((animation) => animation.finished),
          // A paused clock stops `requestAnimationFrame`, but not the browser's own animations.
          isClockPaused
            ? document.body.animate([], 1).finished
            : new Promise(requestAnimationFrame),
        ]);
        const html = document.body.innerHTML;
        if (html !== previousHtml) frameCount = 0;
        previousHtml = html;
      }
    }, this.isClockPaused);
  }

  private async pressControl(role: 'button' | 'radio' | 'tab', label: Label) {
    // One locator is resolved again on each attempt, so a sheet may open or close meanwhile.
    const scope = this.page.locator('[aria-modal], body:not(:has([aria-modal]))');
    const controls = scope.getByRole(role, { name: this.createPattern(label) });
    await controls.first().click();
  }

  /** Matches text that starts with the translation, whatever its `{{placeholders}}` hold. */
  private createPattern(label: Label) {
    if (label instanceof RegExp) return label;
    const [fileName, ...keys] = label.split('.');
    const path = `packages/lib/i18n/locales/${this.language}/${fileName}.json`;
    const message = keys.reduce((node, key) => node?.[key], JSON.parse(readFileSync(path, 'utf8')));
    if (!message) throw new Error(`translation key "${label}" is not in ${path}`);
    const source = message
      .replace(/[.?+()]/g, '\\$&')
      .replace(/{{.+?}}/g, '.+')
      // `Text` inserts a word joiner before some kana.
      .replace(/[ぁ-ー]/g, '\u2060?$&');
    return new RegExp(`^${source}`);
  }
}
