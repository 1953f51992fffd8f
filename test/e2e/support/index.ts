export { expectAccessible } from './expectAccessible';
export { expect, test } from './fixtures';
export { saveScreenshots } from './saveScreenshots';
export { stack } from './stack';
export { dispatchTouchGesture, longPressElement, startTapSeries, swipeElement } from './touch';
export { chooseLibraryAction, getButton, selectTab } from './locators';
