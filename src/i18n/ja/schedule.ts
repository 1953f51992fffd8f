import type { schedule as english } from '../en/schedule';
import type { Translation } from '../Translation';

export const schedule: Translation<typeof english> = {};
