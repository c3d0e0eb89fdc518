import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => unknown;
}

interface OverflowMenuProps {
  /** `false` entries are skipped, which allows `canEdit && { … }`. */
  items: (MenuItem | false)[];
  title?: string;
  color?: string;
  testID?: string;
}

export function OverflowMenu({
  items,
  title,
  color,
  testID = 'overflow-menu',
}: OverflowMenuProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const visibleItems = items.filter((item) => item !== false);
  if (visibleItems.length === 0) return null;

  function selectItem(item: MenuItem): void {
    setOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton
        testID={testID}
        icon="dots-vertical"
        color={color}
        label={t('common.moreActions')}
        onPress={() => setOpen(true)}
      />
      <Sheet dialog visible={open} title={title ?? t('common.moreActions')} onClose={() => setOpen(false)}>
        {visibleItems.map((item) => (
          <ListRow
            key={item.label}
            icon={item.icon}
            tone={item.tone}
            title={item.label}
            trailing={false}
            onPress={() => selectItem(item)}
          />
        ))}
      </Sheet>
    </>
  );
}
