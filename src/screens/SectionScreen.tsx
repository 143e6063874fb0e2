import { SectionSheet } from '../features/sections/SectionSheet';

export function SectionScreen() {
  return <SectionSheet />;
}
