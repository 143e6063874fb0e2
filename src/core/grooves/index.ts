export { createGrooveSection, type Groove, limitToFreeSounds } from './groove';
export { applyGroove, replaceSectionWithGroove } from './grooveEdits';
export { STARTER_GROOVES } from './starterGrooves';
