import type { AppDriver } from '../app-driver';

/** Makes the user's teams as many as the limit allows. */
export function reachTeamLimit(app: AppDriver) {
  return app.page.evaluate(() => {
    const { handlers, realtime } = globalThis.inMemoryServer;
    const { teams } = handlers['GET /teams']();
    handlers['GET /teams'] = () => ({ teams, teamLimit: teams.length, canAddTeam: false });
    realtime.emitServerEvent('connect');
  });
}

/** Answers as the server does once the owner has removed the user. */
export function endMembership(app: AppDriver) {
  return app.page.evaluate(() => {
    const server = globalThis.inMemoryServer;
    server.failRoute('GET /teams/{id}', 404, 'not_found');
    server.realtime.emitServerEvent('resource:change', { resources: ['teams'] });
  });
}
