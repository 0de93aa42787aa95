import { Switch } from 'react-native-paper';

import { ListRow } from '../layout/ListRow';
import type { IconName } from '../text/Icon';

interface SwitchRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, description, icon, ...switchProps }: SwitchRowProps) {
  return (
    <ListRow
      title={title}
      description={description}
      icon={icon}
      trailing={<Switch aria-label={title} hitSlop={12} {...switchProps} />}
    />
  );
}
