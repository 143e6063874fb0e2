import { GroovesSheet } from '../features/grooves/GroovesSheet';

export function GroovesScreen() {
  return <GroovesSheet />;
}
