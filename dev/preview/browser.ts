import type {Clock} from '@/ports/Clock';
import type {FileExchange} from '@/ports/FileExchange';
import type {FakeDisk} from '@test/fakes/FakeDisk';

export const browserClock: Clock = {
  now: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

/** Sharing is a download, and the picker is the browser's. */
export const browserFiles: FileExchange = {
  async shareGpx(fileName, text) {
    const href = URL.createObjectURL(
      new Blob([text], {type: 'application/gpx+xml'}),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
  },
  async pick() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    await new Promise(resolve =>
      Object.assign(input, {onchange: resolve, oncancel: resolve}).click(),
    );
    const file = input.files?.[0];
    return file
      ? {
          bytes: file.size,
          read: async () => new Uint8Array(await file.arrayBuffer()),
        }
      : null;
  },
};

export function focusElement(view: unknown): void {
  if (view instanceof HTMLElement) {
    view.setAttribute('tabindex', String(view.tabIndex));
    view.focus();
  }
}

/** Ends at once in a browser that has no voices. */
export async function speakAloud(text: string, rate = 1): Promise<void> {
  speechSynthesis.cancel();
  if (speechSynthesis.getVoices().length > 0) {
    await new Promise(resolve =>
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), {
          rate,
          onend: resolve,
          onerror: resolve,
        }),
      ),
    );
  }
}

/** A reload is then a relaunch, and a new tab is a fresh install. */
export function keepAcrossReloads(disk: FakeDisk): void {
  for (const part of ['records', 'files'] as const) {
    const entries: [string, string][] = JSON.parse(
      sessionStorage.getItem(part) ?? '[]',
    );
    entries.forEach(([key, text]) => disk[part].set(key, text));
    // Cached streets may be of another town than the one that the preview opens in.
    addEventListener('pagehide', () =>
      sessionStorage.setItem(
        part,
        JSON.stringify(
          [...disk[part]].filter(([key]) => !key.startsWith('cache')),
        ),
      ),
    );
  }
}

export function readTownFile(file: File): Promise<string> {
  return file.name.endsWith('.gz')
    ? new Response(
        file.stream().pipeThrough(new DecompressionStream('gzip')),
      ).text()
    : file.text();
}
