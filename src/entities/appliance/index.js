export * from './indicator';
export * from './recommendedWindow';
