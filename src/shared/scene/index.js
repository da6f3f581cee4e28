export { Scene } from './Scene';
export { Sky } from './Sky';
export { SkyStatusBar } from './SkyStatusBar';
