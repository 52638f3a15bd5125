/** How far a key or a screen reader moves a level that is being edited, in percent. */
export const LEVEL_KEY_STEP = 5;

export const LINKED_RING_TEXT = 'This phone links notification to ring, and ring wins.';
