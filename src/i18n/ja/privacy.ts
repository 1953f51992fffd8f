import type { privacy as english } from '../en/privacy';
import type { Translation } from '../Translation';

export const privacy: Translation<typeof english> = {};
