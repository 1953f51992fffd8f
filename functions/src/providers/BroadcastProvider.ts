import type { ChannelGroup } from '@mitacho/core/schedule/schedule';

import type { ProviderRequestOptions } from './createProviderClient';

/** From `startMs` inclusive to `endMs` exclusive. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** One airing on one channel. */
export interface BroadcastProgram extends TimeRange {
  /** Shared by the parts of a slot whose episodes are not consecutive. */
  programId: number;
  titleId: number;
  channelId: number;
  /** Null for a special. Can continue from an earlier season. */
  episodeNumber: number | null;
  /** The number of consecutive episodes from `episodeNumber` on. */
  episodeCount: number;
  isFirstEpisode: boolean;
  isFinalEpisode: boolean;
  isRerun: boolean;
}

export interface ProgramChanges {
  /** Includes the deleted and cancelled slots. */
  programIds: number[];
  /** The current airings of those slots. */
  programs: BroadcastProgram[];
}

export interface BroadcastChannel {
  channelId: number;
  name: string;
  group: ChannelGroup | 'radio';
}

export interface BroadcastSong {
  kind: 'OP' | 'ED';
  /** The number in the heading, or the position among the songs of `kind`. Unique within `kind`. */
  order: number;
  song: string;
  /** "" when the record names no singer. */
  artist: string;
}

export interface BroadcastTitle {
  titleId: number;
  title: string;
  category: 'airing-anime' | 'ended-anime' | 'other';
  /** The `YYYY-MM` month of the first broadcast. */
  firstMonth: string | null;
  /** The `YYYY-MM` month in which the first broadcast ended. */
  lastMonth: string | null;
  songs: BroadcastSong[];
  cast: { character: string | null; name: string }[];
  /** One item for each person of a role. */
  staff: { role: string; name: string }[];
  /** Only http and https addresses. Usual labels are 公式, X and Twitter. */
  links: { label: string; url: string }[];
  /** In the broadcaster's numbering, which need not start at 1. */
  episodes: { number: number; title: string }[];
  /** The name of the Japanese Wikipedia article, without a fragment. */
  wikipediaTitle: string | null;
}

/** The source forbids parallel requests, so a process shares one instance. */
export interface BroadcastProvider {
  /** Returns the airings that start in `range` and are not cancelled, in order of `startMs`. */
  getPrograms: (range: TimeRange, options?: ProviderRequestOptions) => Promise<BroadcastProgram[]>;
  /** Returns the slots of any date edited since `sinceMs`, or null when they exceed one response. */
  getProgramChanges: (sinceMs: number, options?: ProviderRequestOptions) => Promise<ProgramChanges | null>;
  getChangedTitleIds: (sinceMs: number, options?: ProviderRequestOptions) => Promise<number[]>;
  /** An unknown id is absent from the result. */
  getTitles: (titleIds: number[], options?: ProviderRequestOptions) => Promise<BroadcastTitle[]>;
  getChannels: (options?: ProviderRequestOptions) => Promise<BroadcastChannel[]>;
}
