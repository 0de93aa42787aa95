import type { Branch, Library } from '../../../core/api/generated/types.gen';

/** Falls back to the id of a branch that `library` does not list. */
export function getBranchName(library: Library | null, branchId: string): string {
  return library?.branches.find((branch) => branch.id === branchId)?.name ?? branchId;
}

/** Orders branches by the number of weekdays on which they open, which puts the main one first. */
export function sortBranches(branches: readonly Branch[]): Branch[] {
  const countOpenDays = ({ openingHours }: Branch) =>
    new Set(openingHours.map(({ weekday }) => weekday)).size;
  return [...branches].sort((first, second) => countOpenDays(second) - countOpenDays(first));
}

/** Drops separators, and the trunk prefix in a number such as `+49 (0)431 …`. */
export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function createMailUrl(email: string): string {
  return `mailto:${email.trim().split('@').map(encodeURIComponent).join('@')}`;
}
