const fs = require('node:fs');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const sirv = require('sirv');
const { calculate } = require('../../utils/calculate');
const { CATALOG, pathOf } = require('../../utils/tools/catalog');
const { everydayFor } = require('../bench/inputs');
const { field, headline, headlineOf, openAndFill, save, tap } = require('./drive');

/** A copy of the build outside the checkout, on a server that the test can stop. */
const withHost = test.extend({
  serviceWorkers: 'allow',
  // eslint-disable-next-line no-empty-pattern
  async host({}, provide) {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'dist-'));
    fs.cpSync('dist', folder, { recursive: true });
    const server = http.createServer(sirv(folder, { single: true, dev: true }));
    await new Promise((ready) => server.listen(0, '127.0.0.1', ready));
    const stop = () => {
      server.close();
      server.closeAllConnections();
    };
    await provide({ folder, stop, url: `http://127.0.0.1:${server.address().port}` });
    stop();
    fs.rmSync(folder, { recursive: true });
  },
  baseURL: ({ host }, provide) => provide(host.url),
});

async function install(page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
}

withHost(
  'check 11: after one visit, everything works with the server gone',
  async ({ page, context, host }) => {
    test.setTimeout(240_000);
    const [strays, failures] = [[], []];
    context.on(
      'request',
      (request) => request.url().startsWith(host.url) || strays.push(request.url()),
    );
    page.on('pageerror', (error) => failures.push(error.message));
    await install(page);
    host.stop();
    await context.setOffline(true);

    for (const def of CATALOG) {
      if (def.screen === 'tool') {
        await page.evaluate(() => sessionStorage.clear());
        const inputs = everydayFor(def.id);
        await openAndFill(page, def.id, inputs);
        await expect(headline(page)).toHaveText(headlineOf(calculate(def.id, '2014', inputs)));
      } else {
        await page.goto(pathOf(def));
        await expect(page.getByLabel('Search', { exact: true })).toBeVisible();
      }
    }
    await page.goto('/tool/cover-depth');
    await save(page, 'Trench', 'Job');
    await page.goto('/projects');
    await tap(page, /^Job/);
    await expect(page.getByRole('button', { name: /^Trench/ })).toBeVisible();
    expect({ strays, failures }).toEqual({ strays: [], failures: [] });
  },
);

withHost(
  'a new build replaces the old, and keeps saved work and the draft',
  async ({ page, host }) => {
    await install(page);
    await openAndFill(page, 'egc', { deviceAmps: 60 });
    await save(page, 'Feeder', 'Job');
    await field(page, 'deviceAmps').fill('200');

    // What a build changes: a script's name, the page that names it, and the worker's list of both.
    const rewrite = (file, change) =>
      fs.writeFileSync(
        path.join(host.folder, file),
        change(fs.readFileSync(path.join(host.folder, file), 'utf8')),
      );
    const scripts = path.join(host.folder, '_expo/static/js/web');
    const entry = fs.readdirSync(scripts).find((name) => name.startsWith('entry-'));
    fs.renameSync(path.join(scripts, entry), path.join(scripts, 'entry-next.js'));
    rewrite('index.html', (text) => text.replace(entry, 'entry-next.js'));
    rewrite('sw.js', (text) =>
      text.replace(entry, 'entry-next.js').replace(/(url:"index.html",revision:")\w+/, '$1next'),
    );

    await page.evaluate(async () => {
      const replaced = new Promise((done) =>
        navigator.serviceWorker.addEventListener('controllerchange', done),
      );
      await (await navigator.serviceWorker.ready).update();
      await replaced;
    });
    await expect(field(page, 'deviceAmps')).toHaveValue('200');
    host.stop();
    await page.reload();
    await expect(page.locator('script[src$="entry-next.js"]')).toHaveCount(1);
    await expect(field(page, 'deviceAmps')).toHaveValue('200');
    await page.goto('/projects');
    await expect(page.getByRole('button', { name: /^Job.*1 calculation/ })).toBeVisible();
  },
);

withHost('the browser finds nothing against installing it', async ({ page, context }) => {
  await install(page);
  const devtools = await context.newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
