export { Scene } from './Scene';
export { SkyStatusBar } from './SkyStatusBar';
