export const OWN_PACKAGE = 'com.thumbwheel';
