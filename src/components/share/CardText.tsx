import type { ComponentProps } from 'react';

import { AppText } from '../AppText';

/** A card is an image of fixed proportions, so its text ignores the system text size. */
export function CardText(props: ComponentProps<typeof AppText>) {
  return <AppText allowFontScaling={false} variant="label" {...props} />;
}
