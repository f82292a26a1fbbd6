import { type ReactNode, useState } from 'react';
import type { Setup } from '../../modules/logbook/setup';
import { FieldFace } from '../fields/FieldFace';
import { FieldFrame } from '../fields/FieldFrame';
import { SetupSheet } from './SetupSheet';

interface Props {
  label: string;
  value: Setup;
  onChange: (setup: Setup) => void;
}

export function SetupSelect({ label, value, onChange }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <FieldFrame>
      <FieldFace label={label} valueText={value.name} onPress={() => setOpen(true)} />
      {isOpen && <SetupSheet label={label} onChoose={onChange} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}
