import type { IconName } from '@/constants/icons';

/** The icons to choose from, each with its label and the words in a name that suggest it. The first match counts. */
export const CATEGORY_ICONS: readonly (readonly [icon: IconName, label: string, words?: RegExp])[] = [
  ['groceries', 'Cart', /grocer|market/i],
  ['food', 'Cutlery', /\beat|food|restaurant|lunch|dining/i],
  ['coffee', 'Cup', /caf[eé]|coffee|\btea\b/i],
  ['drinks', 'Glass', /drink|\b(bar|pub|wine|beer)s?\b/i],
  ['transport', 'Car', /transport|\bcar\b|taxi|parking/i],
  ['fuel', 'Fuel', /fuel|petrol/i],
  ['bus', 'Bus', /\b(bus|train|fare)s?\b/i],
  ['bills', 'Power', /bill|utilit|electric/i],
  ['home', 'House', /\brent|home|hous|mortgage/i],
  ['phone', 'Phone', /phone|\bmobile/i],
  ['internet', 'Wi-Fi', /internet|broadband/i],
  ['repairs', 'Tools', /repair|maintenance/i],
  ['garden', 'Plant', /garden/i],
  ['health', 'First aid', /health|medic|doctor|pharma/i],
  ['sport', 'Weights', /\bsport|\bgym|fitness/i],
  ['beauty', 'Scissors', /beauty|\bhair/i],
  ['shopping', 'Bag', /shop/i],
  ['clothes', 'Clothes', /cloth/i],
  ['children', 'Child', /child|\bkid|baby/i],
  ['pets', 'Paw', /\b(pet|vet|dog|cat)s?\b/i],
  ['leisure', 'Ticket', /leisure|\bfun\b|entertain|hobb/i],
  ['music', 'Music', /music/i],
  ['games', 'Games', /\bgam(e|ing)/i],
  ['books', 'Book', /\bbooks?\b/i],
  ['travel', 'Plane', /travel|holiday|trip/i],
  ['education', 'School', /school|educat|course/i],
  ['gift', 'Gift', /gift/i],
  ['charity', 'Heart', /charit|donat/i],
  ['cash', 'Banknote', /wage|salary/i],
  ['work', 'Briefcase', /work|business|freelanc/i],
  ['investment', 'Growth', /invest|dividend|interest/i],
  ['bank', 'Bank', /\b(bank|fee|tax)(e?s)?\b/i],
  ['savings', 'Savings', /saving/i],
  ['shield', 'Shield', /insur/i],
  ['history', 'Clock', /refund/i],
  ['category', 'Tag'],
];

/** The icon that the owner chose, if this release has it. Otherwise a familiar word in the name picks one. */
export const categoryIcon = ({ name, icon }: { name: string; icon?: string | null }): IconName =>
  (CATEGORY_ICONS.find(([own]) => own === icon) ??
    CATEGORY_ICONS.find(([, , words]) => words?.test(name)))?.[0] ?? 'category';
