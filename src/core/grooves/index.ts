export { applyGroove, type Groove } from './groove';
export { STARTER_GROOVES } from './starterGrooves';
