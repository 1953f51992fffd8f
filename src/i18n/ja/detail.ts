import type { detail as english } from '../en/detail';
import type { Translation } from '../Translation';

export const detail: Translation<typeof english> = {};
