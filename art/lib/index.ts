export * from './color';
export * from './grid';
export * from './random';
export * from './raster';
export * from './shapes';
export * from './transforms';
