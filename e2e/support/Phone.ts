import type { Page, Route } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/runner/paths';
import type { PhoneSettings, SystemEvent } from '../../dev/stand-ins/types';
import type { CameraPermission } from '../../src/platform/types';
import type { LoginRequest } from '../../src/redux/api/endpoints.gen';
import { captureScreen, type CaptureOptions } from './captureScreen';
import { collectConsoleProblems } from './consoleProblems';

const PICTURE_PATHS = {
  noFace: 'testdata/photos/faces-0.jpg',
  oneFace: 'testdata/photos/faces-1.jpg',
  twoFaces: 'testdata/photos/faces-2.jpg',
  // Screenshots use only the drawings.
  drawnFace: 'dev/assets/drawn-face.jpg',
  twoDrawnFaces: 'dev/assets/two-drawn-faces.jpg',
};

/** bottom-sheet's `useAnimatedLayout` causes this when a rotation changes an open sheet's inset. */
const SHEET_ROTATION_WARNING =
  /^\[Reanimated\] Reading from `value` during component render/;

type Picture = keyof typeof PICTURE_PATHS;

/** A method and an API path in which `*` matches one segment: `GET /employees/*`. */
export type Endpoint = `${
  | 'GET'
  | 'POST'
  | 'PUT'
  | 'PATCH'
  | 'DELETE'} /${string}`;

/** A path relative to the repository, or a file's name and content. */
type FileChoice = string | { name: string; content: string | Buffer };

/** One phone running the app, with the controls of its stand-ins. */
export class Phone {
  /** The test fails unless this is empty at its end. */
  readonly consoleProblems: string[];
  private picture: Picture | null = null;
  private nextFile?: FileChoice;

  constructor(readonly page: Page) {
    this.consoleProblems = collectConsoleProblems(page);
    page.on('filechooser', chooser =>
      chooser.setFiles(
        this.nextFile === undefined ? [] : toInputFile(this.nextFile),
      ),
    );
  }

  async waitForStart(): Promise<void> {
    await this.page.waitForFunction(() => window.phoneControls !== undefined);
  }

  /** Signs in from the Welcome screen. `openPhone({ signedInAs })` skips these steps. */
  async signIn({ email, password }: LoginRequest): Promise<void> {
    const signInButton = this.page.getByRole('button', { name: 'Sign in' });
    await signInButton.click();
    await this.page.getByLabel('E-mail', { exact: true }).fill(email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await signInButton.click();
  }

  /** Kills the app and starts it again. Storage and the phone's settings persist. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForStart();
    await this.showPicture(this.picture);
  }

  /** Holds `picture` in front of the camera until the next call; null removes it. */
  async showPicture(picture: Picture | null): Promise<void> {
    this.picture = picture;
    const base64 =
      picture &&
      readFileSync(path.join(ROOT_DIRECTORY, PICTURE_PATHS[picture]), 'base64');
    await this.page.evaluate(
      source => window.phoneControls.setCameraSource(source),
      base64 === null
        ? ({ kind: 'none' } as const)
        : ({
            kind: 'picture',
            url: `data:image/jpeg;base64,${base64}`,
          } as const),
    );
  }

  setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    return this.updateSettings({ isAirplaneMode });
  }

  setDiskFull(isDiskFull: boolean): Promise<void> {
    return this.updateSettings({ isDiskFull });
  }

  setCameraPermission(cameraPermission: CameraPermission): Promise<void> {
    return this.updateSettings({ cameraPermission });
  }

  /** Sets the answer of the document picker; call it before the tap that opens the picker. */
  pickFile(file: FileChoice): void {
    this.nextFile = file;
  }

  getSystemEvents(): Promise<SystemEvent[]> {
    return this.page.evaluate(() => window.phoneControls.getSystemEvents());
  }

  /** Waits until the share sheet has opened, then returns its latest file or text. */
  async waitForShare(): Promise<{ name?: string; text: string }> {
    const handle = await this.page.waitForFunction(() =>
      window.phoneControls
        .getSystemEvents()
        .findLast(
          event => event.kind === 'shareFile' || event.kind === 'shareText',
        ),
    );
    return (await handle.jsonValue()) as { name?: string; text: string };
  }

  /** Leaves requests to `endpoint` unanswered until the returned function is called. */
  async holdRequests(endpoint: Endpoint): Promise<() => Promise<void>> {
    let releaseRequests = () => {};
    const released = new Promise<void>(resolve => (releaseRequests = resolve));
    await this.interceptRequests(endpoint, route =>
      released.then(() => route.fallback()),
    );
    return async () => releaseRequests();
  }

  /** Answers requests to `endpoint` with an API error until the returned function is called. */
  failRequests(
    endpoint: Endpoint,
    { status = 500, code = 'internal_error' } = {},
  ): Promise<() => Promise<void>> {
    return this.interceptRequests(endpoint, route =>
      route.fulfill({ status, json: { code, message: code } }),
    );
  }

  /** Stops new timeouts of exactly `delayMs` from firing, to capture a screen that closes itself. */
  async suspendTimeouts(delayMs: number): Promise<void> {
    await this.page.evaluate(suspendedDelayMs => {
      const startTimeout = window.setTimeout.bind(window);
      Object.assign(window, {
        setTimeout: (
          callback: () => void,
          delay?: number,
          ...args: unknown[]
        ) =>
          startTimeout(
            callback,
            delay === suspendedDelayMs ? 2 ** 30 : delay,
            ...args,
          ),
      });
    }, delayMs);
  }

  async captureScreen(name: string, options?: CaptureOptions): Promise<void> {
    const earlierProblemCount = this.consoleProblems.length;
    await captureScreen(this.page, name, options);
    if (options?.includeTablet) {
      const problems = this.consoleProblems.splice(earlierProblemCount);
      this.consoleProblems.push(
        ...problems.filter(problem => !SHEET_ROTATION_WARNING.test(problem)),
      );
    }
  }

  private async updateSettings(changes: Partial<PhoneSettings>): Promise<void> {
    await this.page.evaluate(
      value => window.phoneControls.updateSettings(value),
      changes,
    );
  }

  private async interceptRequests(
    endpoint: Endpoint,
    handleRequest: (route: Route) => Promise<void>,
  ): Promise<() => Promise<void>> {
    const [method, apiPath] = endpoint.split(' ');
    const urlPattern = new RegExp(
      `/server${apiPath.replaceAll('*', '[^/?]+')}(\\?|$)`,
    );
    const handleRoute = (route: Route) =>
      route.request().method() === method
        ? handleRequest(route)
        : route.fallback();
    await this.page.route(urlPattern, handleRoute);
    return () => this.page.unroute(urlPattern, handleRoute);
  }
}

function toInputFile(
  file: FileChoice,
): string | { name: string; mimeType: string; buffer: Buffer } {
  return typeof file === 'string'
    ? path.resolve(ROOT_DIRECTORY, file)
    : {
        name: file.name,
        mimeType: 'text/csv',
        buffer: Buffer.from(file.content),
      };
}
