import { type IconName, ICONS } from '@/constants/icons';

const ICONS_BY_WORD: [RegExp, IconName][] = [
  [/grocer|market/i, 'groceries'],
  [/\beat|food|restaurant|caf[eé]|coffee|lunch|dining/i, 'food'],
  [/transport|\bcar\b|fuel|taxi|\bbus\b/i, 'transport'],
  [/bill|utilit|electric/i, 'bills'],
  [/\brent|home|hous/i, 'home'],
  [/health|medic|doctor|pharma/i, 'health'],
  [/shop|cloth/i, 'shopping'],
  [/leisure|\bfun\b|entertain|hobb/i, 'leisure'],
  [/travel|holiday|trip/i, 'travel'],
  [/school|educat|course/i, 'education'],
  [/gift/i, 'gift'],
  [/wage|salary/i, 'cash'],
  [/work|business|freelanc/i, 'work'],
  [/refund/i, 'history'],
];

const isIcon = (name: string): name is IconName => Object.hasOwn(ICONS, name);

/** The icon that the owner chose, if this release has it. Otherwise a familiar word in the name picks one. */
export const categoryIcon = ({ name, icon }: { name: string; icon?: string | null }): IconName =>
  icon && isIcon(icon) ? icon : (ICONS_BY_WORD.find(([word]) => word.test(name))?.[1] ?? 'category');

export const iconForCategory = (name: string): IconName => categoryIcon({ name });
