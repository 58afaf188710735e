import {createHash} from 'node:crypto';
import type {VisitContent} from '../../src/types';

export function computeSha256(content: Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}

/**
 * What the app has told its users is saved. Each piece of work carries a unique marker,
 * such as `note 7`, by which the checks find it on the server.
 */
export class Expectations {
  /** Work that was interrupted is not listed: it may exist once, or not at all. */
  readonly savedMarkers = new Set<string>();
  readonly markersBySha256 = new Map<string, string>();
  readonly submittedContents = new Map<string, VisitContent>();
  private markerCount = 0;

  createMarker(kind: string): string {
    return `${kind} ${++this.markerCount}`;
  }

  /** Calls `saveWork` with a new marker, which counts as saved once it resolves. */
  async trackWork<Result>(
    kind: string,
    saveWork: (marker: string) => Promise<Result>,
  ): Promise<Result> {
    const marker = this.createMarker(kind);
    const result = await saveWork(marker);
    this.savedMarkers.add(marker);
    return result;
  }

  /** Returns `content`, whose checksum now stands for `marker`. */
  registerFile(marker: string, content: Uint8Array): Uint8Array {
    this.markersBySha256.set(computeSha256(content), marker);
    return content;
  }
}
