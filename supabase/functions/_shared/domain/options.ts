import type { MenuItem, Option, OptionGroup } from './catalogue.ts';

export const OPTION_PROBLEMS = ['option_gone', 'choice_required', 'too_many_choices'] as const;
type OptionProblem = (typeof OPTION_PROBLEMS)[number];

export const onOffer = (option: Option): boolean => option.available !== false;

export const chosenIn = (group: OptionGroup, optionIds: readonly string[]): Option[] =>
  group.options.filter((option) => optionIds.includes(option.id));

/** The chosen options, in menu order. */
export const chosenOptions = (item: MenuItem, optionIds: readonly string[]): Option[] =>
  item.optionGroups.flatMap((group) => chosenIn(group, optionIds));

export const unitPriceOf = (item: MenuItem, optionIds: readonly string[]): number =>
  chosenOptions(item, optionIds).reduce((price, option) => price + option.priceDelta, item.price);

export const unansweredGroup = (
  item: MenuItem,
  optionIds: readonly string[],
): OptionGroup | undefined =>
  item.optionGroups.find((group) => group.required && chosenIn(group, optionIds).length === 0);

export function optionProblem(item: MenuItem, optionIds: readonly string[]): OptionProblem | null {
  // An unknown, repeated or sold-out id leaves the counts unequal.
  if (chosenOptions(item, optionIds).filter(onOffer).length !== optionIds.length) {
    return 'option_gone';
  }
  if (unansweredGroup(item, optionIds)) return 'choice_required';
  const overfull = item.optionGroups.some(
    (group) => chosenIn(group, optionIds).length > group.maxChoices,
  );
  return overfull ? 'too_many_choices' : null;
}

/** Where exactly one choice is needed, starts on the first that costs nothing extra. */
export const defaultOptionIds = (item: MenuItem): string[] =>
  item.optionGroups
    .filter((group) => group.required && group.maxChoices === 1)
    .flatMap(({ options }) => options.find((o) => onOffer(o) && o.priceDelta === 0)?.id ?? []);

/** The choice after a tap on an option. A full group takes no more; a single choice swaps. */
export function toggleOption(group: OptionGroup, optionIds: string[], tappedId: string): string[] {
  const chosen = chosenIn(group, optionIds).map((option) => option.id);
  const single = group.maxChoices === 1;
  if (chosen.includes(tappedId)) {
    return single && group.required ? optionIds : optionIds.filter((id) => id !== tappedId);
  }
  if (single) return [...optionIds.filter((id) => !chosen.includes(id)), tappedId];
  return chosen.length < group.maxChoices ? [...optionIds, tappedId] : optionIds;
}
