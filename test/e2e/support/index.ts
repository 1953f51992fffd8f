export { expectAccessible } from './expectAccessible';
export { expect, test } from './fixtures';
export { saveScreenshots } from './saveScreenshots';
export { stack } from './stack';
export { dragFinger, longPressElement, swipeElement } from './touch';
export { getButton, selectTab } from './locators';
