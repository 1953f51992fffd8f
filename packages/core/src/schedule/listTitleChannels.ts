import type { Airing } from './airings';

/** Returns one airing of `animeId` for each channel: its next, or else its latest. `airings` must be in time order. */
export function listTitleChannels(airings: Airing[], animeId: number, nowMs: number): Airing[] {
  const titleAirings = airings.filter((airing) => airing.animeId === animeId);
  const airingsByChannel = new Map<string, Airing>();
  for (const airing of [
    ...titleAirings.filter(({ endMs }) => endMs > nowMs),
    ...titleAirings.filter(({ endMs }) => endMs <= nowMs).reverse(),
  ])
    if (!airingsByChannel.has(airing.channel)) airingsByChannel.set(airing.channel, airing);
  return [...airingsByChannel.values()];
}
