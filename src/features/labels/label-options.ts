import type { PickerOption } from '@/components/forms/picker-options';

import { categoryIcon } from './category-icon';
import type { Label } from './labels.service';

export const labelOption = (label: Label): PickerOption => ({
  value: label.id,
  title: label.name,
  icon: label.record === 'person' ? 'person' : categoryIcon(label),
});
