import {useState} from 'react';
import {Chip} from './Chip';
import type {Option} from './Choices';
import {MenuDialog} from './modals/MenuDialog';

interface MenuChipProps<Value> {
  label: string;
  /** The first one lets everything through. */
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function MenuChip<Value>({label, options, value, onChange}: MenuChipProps<Value>) {
  const [open, setOpen] = useState(false);
  const narrowing = options.slice(1).find(option => option.value === value);
  const items = options.map(option => ({
    label: option.label,
    selected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <Chip
        role="button"
        label={narrowing?.label ?? label}
        selected={narrowing !== undefined}
        onPress={() => setOpen(true)}
      />
      {open && <MenuDialog title={label} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}
