export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { drag, dragSlider } from './pointer';
export { startWith } from './startWith';
export { test, type RemotePhone } from './test';
