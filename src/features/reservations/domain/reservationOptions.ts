import type { Copy, PickupBranch } from '../../../core/api/generated/types.gen';

/** Returns the first of `preferredIds` that is offered, or the only offered branch, or null. */
export function selectPickupBranch(
  branches: readonly PickupBranch[],
  preferredIds: readonly (string | null | undefined)[],
): PickupBranch | null {
  const preferredBranch = preferredIds
    .map((id) => branches.find((branch) => branch.id === id))
    .find((branch) => branch !== undefined);
  return preferredBranch ?? getOnlyElement(branches);
}

/** Returns the chosen copy, or the only one. An issue is never guessed among several. */
export function selectCopy(copies: readonly Copy[], chosenCopyId: string | null): Copy | null {
  return copies.find((copy) => copy.copyId === chosenCopyId) ?? getOnlyElement(copies);
}

function getOnlyElement<Element>(elements: readonly Element[]): Element | null {
  return elements.length === 1 ? (elements[0] ?? null) : null;
}
