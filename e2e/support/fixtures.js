import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './AppDriver';

/** The `app` fixture fails its test on a console error or a request outside `baseURL`. */
export const test = baseTest.extend({
  async app({page, baseURL}, runTest) {
    const errors = [];
    const isExternal = url => url.host !== new URL(baseURL).host;
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await page.routeWebSocket(isExternal, socket =>
      errors.push(`External WebSocket: ${socket.url()}`),
    );
    await page.route(isExternal, route => {
      errors.push(`External request: ${route.request().url()}`);
      return route.abort();
    });

    await runTest(new AppDriver(page));

    expect(errors).toEqual([]);
  },
});

export {expect};
