import { DeleteSectionSheet } from '../features/sections/DeleteSectionSheet';

export function DeleteSectionScreen() {
  return <DeleteSectionSheet />;
}
