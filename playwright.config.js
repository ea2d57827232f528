const { findBrowser } = require('./.ci/browser');

module.exports = {
  testDir: '__tests__/e2e',
  outputDir: '.cache/e2e',
  fullyParallel: true,
  timeout: 60_000,
  workers: '75%',
  reporter: 'list',
  webServer: { command: 'npx sirv dist --single --quiet --host 127.0.0.1 --port 4719', port: 4719 },
  use: {
    actionTimeout: 10_000,
    serviceWorkers: 'block',
    baseURL: 'http://127.0.0.1:4719',
    launchOptions: { executablePath: findBrowser(), args: ['--disable-background-networking'] },
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    {
      name: 'tablet',
      testIgnore: /everyTool|offline|capacity/,
      use: { viewport: { width: 1280, height: 800 }, colorScheme: 'dark' },
    },
  ],
};
