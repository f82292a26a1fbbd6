import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** Drives the app as a person would: by roles and names. */
export class User {
  constructor(readonly page: Page) {}

  find(role, name?: Name, within: Page | Locator = this.page) {
    return within.getByRole(role, { name, exact: true });
  }

  button = (name: Name, within?: Locator) => this.find('button', name, within);
  group = (name: Name) => this.find('group', name);
  dialog = () => this.find('dialog');
  text = (text: Name) => this.page.getByText(text).filter({ visible: true });
  field = (label: string) => this.find('textbox', new RegExp(`^${label}( \\(.*\\))?$`));
  picker = (label: string) => this.find('combobox', label);

  tap = (name: Name, within?: Locator) => this.button(name, within).click();
  answer = (name: Name) => this.tap(name, this.dialog());
  choose = (name: Name, group?: Name) =>
    this.find('radio', name, group ? this.find('radiogroup', group) : undefined).click();
  step = (name: string) => this.find('tab', new RegExp(`^${name}`)).click();
  pick = (label: string, option: string) => this.picker(label).selectOption({ label: option });
  options = (label: string) => this.picker(label).locator('option').allTextContents();

  /** Flips a switch of the dev entry's stand-ins. */
  flip = (name: string, position: string) => this.pick(`${name} stand-in`, position);

  async type(texts: Record<string, string>) {
    for (const [label, text] of Object.entries(texts)) await this.field(label).fill(text);
  }

  typeWeather = (Temperature: string, Humidity: string, Pressure: string, Altitude = '0') =>
    this.type({ Temperature, Humidity, Pressure, Altitude });

  async setupAction(setup: string, action: string) {
    await this.tap(`Actions for ${setup}`);
    await this.answer(action);
  }

  /** From the home screen, where a phone keeps these in a menu. */
  async goTo(destination: string) {
    await expect(this.button('Day plan')).toBeVisible();
    if (await this.button(destination).isVisible()) return this.tap(destination);
    await this.tap('Menu');
    await this.answer(destination);
  }

  async chooseFiles(button: string, ...files: { name: string; bytes: Uint8Array }[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(
      files.map(({ name, bytes }) => ({
        name,
        mimeType: 'text/plain',
        buffer: Buffer.from(bytes),
      })),
    );
  }

  chooseFile = (text: string, button = 'Choose a file') =>
    this.chooseFiles(button, { name: 'backup.json', bytes: Buffer.from(text) });

  async download(start: () => Promise<void>) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), start()]);
    const chunks = await (await download.createReadStream()).toArray();
    return { name: download.suggestedFilename(), text: Buffer.concat(chunks).toString() };
  }

  /** A short way down, which also mounts whatever waits below the edge of the screen. */
  async scroll() {
    await this.page.mouse.move(8, 400);
    await this.page.mouse.wheel(0, 40);
  }

  /** The five deltas shown inside a card. */
  async expectDeltas(within: Locator, deltas: string[]) {
    const cells = within.getByRole('img', { name: /% throttle/ });
    await expect(cells).toHaveText(
      deltas.map((delta, index) => `${[10, 25, 50, 75, 100][index]} %${delta}`),
    );
  }
}
