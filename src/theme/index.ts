export * from './layout';
export * from './motion';
export * from './palettes';
export * from './typography';
