import type { search as english } from '../en/search';
import type { Translation } from '../Translation';

export const search: Translation<typeof english> = {};
