import type { stats as english } from '../en/stats';
import type { Translation } from '../Translation';

export const stats: Translation<typeof english> = {};
