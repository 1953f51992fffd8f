import { z } from 'zod';

import { CHANNEL_GROUPS, channelSchema, REGIONS } from './schedule';

export const channelFilterSchema = z.object({
  /** Null shows the terrestrial channels of every region. */
  region: z.enum(REGIONS).nullable(),
  /** Hiding a group also hides the channels that first appear in a later week. */
  hiddenGroups: z.array(z.enum(CHANNEL_GROUPS)),
  /** The channels whose visibility is the opposite of their group's. */
  exceptions: z.array(channelSchema),
});

export type Channel = z.infer<typeof channelSchema>;
export type ChannelFilter = z.infer<typeof channelFilterSchema>;
