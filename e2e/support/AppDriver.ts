import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page, test} from '@playwright/test';

import type {Fault} from '../../dev/in-memory-api/createInMemoryApi';
import type {EndpointName} from '../../dev/in-memory-api/types';
import type {LocationResult} from '../../src/services/location';
import {findDemoPassword, generateEmail, readDeliveredLinkToken} from './signIn';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the dev entry in the browser, as a user would, and controls its fakes. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async openPath(path = '/'): Promise<void> {
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Passes the first run, at the fake location's default. */
  async launchInYork(): Promise<void> {
    await this.openPath();
    await this.pressControl('Use my location');
    await this.getControl(/^Change area/).waitFor();
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, {name, exact: true});
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({visible: true}).first();
  }

  async pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.getControl(name, role).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, {exact: true}).filter({visible: true}).fill(text);
  }

  /** Sets the field `label` to a `YYYY-MM-DD` date or an `HH:MM` time. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.pressControl(new RegExp(`^${label}: `));
    await this.page.getByRole('dialog').getByRole('textbox').fill(value);
    await this.pressControl('Done');
  }

  /** Signs in from the Settings tab. The default is a new user. */
  async signIn(email = generateEmail()): Promise<void> {
    await this.openTab('Settings');
    await this.pressControl('Sign in');
    await this.completeSignIn(email);
  }

  /** Completes an open Sign in screen: by password for a demo account, and otherwise by link. */
  async completeSignIn(email = generateEmail()): Promise<void> {
    const password = findDemoPassword(email);
    await this.enterText('E-mail', email);
    if (password) {
      await this.pressControl('Use a password instead');
      await this.enterText('Password', password);
      await this.pressControl('Sign in');
    } else {
      await this.pressControl('E-mail me a link');
      await this.getText('Check your e-mail').waitFor();
      await this.openPath(`/sign-in?token=${await this.readLinkToken(email)}`);
    }
    await this.getText(`Signed in as ${email}`).waitFor();
    // Closing Sign in goes back in the browser's history, which would undo the next navigation.
    await this.page.waitForURL(url => url.pathname !== '/sign-in');
  }

  async readLinkToken(email: string): Promise<string> {
    const links = await this.page.evaluate(() => porticoTestHooks?.api.database.magicLinks);
    return links?.findLast(link => link.email === email)?.token ?? readDeliveredLinkToken(email);
  }

  async setLocationResult(result: LocationResult): Promise<void> {
    await this.page.evaluate(value => porticoTestHooks?.services.location.setResult(value), result);
  }

  async setConnected(isConnected: boolean): Promise<void> {
    await this.page.evaluate(
      value => porticoTestHooks?.services.network.setConnected(value),
      isConnected,
    );
  }

  /** Affects the in-memory backend only. */
  async setFault(fault: Fault | null, endpointName?: EndpointName): Promise<void> {
    await this.page.evaluate(args => porticoTestHooks?.api.setFault(...args), [
      fault,
      endpointName,
    ] as const);
  }

  /** Saves `screenshots/<project>/<name>.png`, and fails on a serious accessibility violation. */
  async captureScreen(name: string, expectedElement: Locator): Promise<void> {
    await expect(expectedElement).toBeVisible();
    await this.page.waitForFunction(() =>
      [...document.images].every(image => image.complete || image.loading === 'lazy'),
    );
    const directory = `screenshots/${test.info().project.name}`;
    await this.page.screenshot({path: `${directory}/${name}.png`, animations: 'disabled'});

    const {violations} = await new AxeBuilder({page: this.page}).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
    expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
  }
}
