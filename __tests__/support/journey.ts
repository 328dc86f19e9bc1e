import { test as base, expect } from '@playwright/test';
import { bestLanguage } from '../../libs/localization/languages';
import { appOn } from './app';
import { createEmptyRecords } from './emptyRecords';
import { EMULATOR_FAULT, watchFailedCommits } from './emulatorFault';
import './english';
import { expectIndexesDeclared } from './indexes';
import { waitOutMidnight } from './midnight';
import { liveProject } from './project';

// The browser itself logs each refused or cut-off request; those are not the app's errors.
const BROWSER_NOISE =
  /Failed to load resource|cleardot\.gif|Could not reach Cloud Firestore backend/;

export const test = base.extend({
  appearance: [null, { option: true }],

  server: [
    async ({ playwright: _playwright }, provide) => {
      await provide({
        ...liveProject(),
        async member(fields) {
          const member = await liveProject().member(fields);
          await createEmptyRecords(liveProject(), member);
          return member;
        },
      });
      await expectIndexesDeclared(liveProject().projectId);
    },
    { scope: 'worker' },
  ],

  /** Adds to a failure the one error that playwright.config.ts retries. */
  emulatorFault: [
    async ({ playwright: _playwright }, provide, testInfo) => {
      const hasFailedCommit = watchFailedCommits();
      await provide();
      if (testInfo.status !== testInfo.expectedStatus && hasFailedCommit()) {
        throw new Error(EMULATOR_FAULT);
      }
    },
    { auto: true },
  ],

  /** Opens another phone. A console error or a request beyond loopback on any of them fails the journey. */
  newApp: async ({ browser, appearance }, provide) => {
    await waitOutMidnight();
    const contexts = [];
    const faults = [];
    await provide(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.addInitScript(() => {
        window.textsShown = [];
        new window.MutationObserver(() =>
          window.textsShown.push(window.document.body?.textContent),
        ).observe(window.document, { subtree: true, childList: true, characterData: true });
      });
      if (appearance) {
        await context.addInitScript(
          saved => (localStorage['device:appearance'] ??= saved),
          appearance,
        );
      }
      const page = await context.newPage();
      page.on('pageerror', error => faults.push(error.stack));
      page.on(
        'console',
        message =>
          message.type() === 'error' &&
          !BROWSER_NOISE.test(message.text()) &&
          faults.push(message.text()),
      );
      page.on('request', request => {
        if (
          /^https?:\/\/(?!127\.0\.0\.1[:/])/.test(request.url()) &&
          !BROWSER_NOISE.test(request.url())
        ) {
          faults.push(`Request beyond loopback: ${request.url()}`);
        }
      });
      return Object.assign(appOn(page, bestLanguage([options?.locale])), { faults });
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(faults).toEqual([]);
  },

  app: async ({ newApp }, provide) => provide(await newApp()),
});

export { expect };
