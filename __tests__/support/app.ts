import { setTimeout as sleep } from 'node:timers/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { wordsIn } from '../../libs/localization/translator';

/**
 * A script clicks sooner than a person would, and a busy machine stretches a double click. So each
 * click is dated a second after the last, and both halves of a `dblclick` alike.
 */
function paceClicks() {
  let time = 0;
  window.document.addEventListener(
    'click',
    click => {
      time += click.detail > 1 ? 0 : 1000;
      Object.defineProperty(click, 'timeStamp', { value: time, configurable: true });
    },
    { capture: true },
  );
}

/** One member's phone: a page, and the things that people do with it. */
export function appOn(page, language = 'en') {
  const t = wordsIn(language);
  const paced = page.addInitScript(paceClicks);
  // Other tabs stay in the page, hidden only from screen readers and behind the current one.
  const inView = found =>
    found
      .filter({ visible: true })
      .and(page.locator('xpath=//*[not(ancestor::*[@aria-hidden="true"][.//*[@role="heading"]])]'));
  const setPhoneClock = time =>
    app.control('clock', `${(new Date(time).getTime() - Date.now()) / 1000}s`);
  const app = {
    page,
    t,
    button: name => page.getByRole('button', { name, exact: true }),
    text: words => inView(page.getByText(words)),
    field: label => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    tap: name => app.button(name).click(),
    async tab(name) {
      await page.getByRole('tab', { name: t(`common.tabs.${name}`, name) }).click();
      // A tab that was already open goes back to its top in the next frame, closing anything opened meanwhile.
      await page.evaluate('new Promise(requestAnimationFrame)');
    },
    /** Opens a page of Settings. The second tap on the tab closes any page that was left open. */
    async openSettings(title) {
      await app.tab('Settings');
      await app.tab('Settings');
      await app.tap(new RegExp(`^${title},`));
    },
    toggle: title => page.getByTestId(`switch:${title}`).filter({ visible: true }).click(),

    /** Sets a dev control, which lasts through reloads. */
    control: (id, value) =>
      page.evaluate(([key, to]) => window.daywickDev.controls.get(key).set(to), [id, value]),
    /** Travels in time: the server seems to agree, though the emulators keep real time. */
    async setClock(time) {
      await app.control('serverClock', 'agrees with the phone');
      await setPhoneClock(time);
    },
    /** Moves the phone's clock alone. */
    async setWrongClock(time) {
      await app.control('serverClock', 'real');
      await setPhoneClock(time);
    },
    goOffline: () => app.control('network', 'offline'),
    goOnline: () => app.control('network', 'online'),
    async resume() {
      await app.control('app', 'background');
      await app.control('app', 'foreground');
    },
    restart: () => page.reload(),
    /** All the text that has been on the page, if only for a frame, since the last load or the last call. */
    everShown: () => page.evaluate(() => window.textsShown.splice(0).join('\n')),
    /** The details of what the stand-ins were asked to do. */
    happenings: what =>
      page.evaluate(
        kind =>
          window.daywickDev.happenings.filter(one => one.what === kind).map(one => one.detail),
        what,
      ),

    async open(controls = {}) {
      await paced;
      await page.goto('/?bare');
      for (const [id, value] of Object.entries(controls)) {
        await app.control(id, value);
      }
    },
    async enterCredentials({ email, password }, action) {
      await app.field(t('account.email')).fill(email);
      await app.field(t('account.password')).fill(password);
      await app.tap(action);
    },
    async signIn(member, controls) {
      if (page.url() === 'about:blank') {
        await app.open(controls);
      }
      await app.tap(t('account.signIn'));
      await app.enterCredentials(member, t('account.signIn'));
      await app.streak().waitFor();
    },

    streak: () => page.getByRole('group', { name: new RegExp(`^${t('today.currentStreak')}`) }),
    expectStreak: days =>
      expect(app.streak()).toHaveAccessibleName(
        new RegExp(`: ${t('common.days', { count: days })}$`),
      ),
    /** A real press, for a given time or else until the day is marked. */
    async hold(milliseconds) {
      await app.button(t('today.hold.label')).hover();
      await Promise.all([
        page.mouse.down(),
        milliseconds
          ? sleep(milliseconds)
          : expect(app.text(t('today.hold.doneTitle'))).toBeVisible(),
      ]);
      await page.mouse.up();
    },

    /** Checks the screen with axe and for small targets. With SCREENSHOTS set to a folder, also saves its picture. */
    async inspect(name) {
      await page.waitForTimeout(350);
      if (process.env.SCREENSHOTS) {
        await page.screenshot({
          path: `${process.env.SCREENSHOTS}/${name}.${process.env.LOOK ?? 'light'}.png`,
        });
      }
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
      expect.soft(faults, `axe on ${name}`).toEqual([]);
      const small = await page
        .locator('[role=button], [role=radio], [role=tab], [role=link]')
        .evaluateAll(targets =>
          targets
            .filter(
              target =>
                target.offsetWidth > 0 && Math.min(target.offsetWidth, target.offsetHeight) < 44,
            )
            .map(target => target.ariaLabel),
        );
      expect.soft(small, `targets under 44 points on ${name}`).toEqual([]);
    },
  };
  return app;
}
