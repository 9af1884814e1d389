import type { Step } from '../steps';

/** Replaces the user's history with one of dev/in-memory-server/coding-profiles.ts. */
export function setCodingProfile(name: 'firstDay' | 'heavy'): Step {
  return (app) =>
    app.page.evaluate((codingProfile) => {
      const server = globalThis.inMemoryServer;
      Object.assign(server.state, { codingProfile });
      server.realtime.emitServerEvent('connect');
    }, name);
}

/** Turns each wait for permission into a finished turn. */
export const finishTurns: Step = async (app) => {
  const { sessions } = await app.page.evaluate(() =>
    globalThis.inMemoryServer.handlers['GET /sessions'](),
  );
  await app.replaceResponses({
    'GET /sessions': {
      sessions: sessions.map((session) => ({
        ...session,
        reason: session.reason && 'turn_finished',
      })),
    },
  });
};

/** Scrolls a group to the top of the screen. A negative `index` counts from the last one. */
export function scrollToGroup(role: 'group' | 'radiogroup', index: number): Step {
  return (app) =>
    app.page
      .getByRole(role)
      .nth(index)
      .evaluate((element) => element.scrollIntoView());
}
