import type { ReactNode } from 'react';
import type { NumberSpec } from '../../modules/forms/numberField';
import { keysOf } from '../../utils/keysOf';
import { Grid } from '../ui';
import { NumberField } from './NumberField';

interface Props<Field extends string> {
  /** The part of the surrounding form that holds them, if not its top. */
  section?: string;
  specs: Record<Field, NumberSpec>;
  labelOf: (field: Field) => string;
  hintOf?: (field: Field) => string | undefined;
  onEdited?: (field: Field) => void;
}

/** A field for each spec, two to a row. */
export function NumberFields<Field extends string>({
  section,
  specs,
  labelOf,
  hintOf,
  onEdited,
}: Props<Field>): ReactNode {
  return (
    <Grid>
      {keysOf(specs).map((field) => (
        <NumberField
          key={field}
          name={section ? `${section}.${field}` : field}
          label={labelOf(field)}
          hint={hintOf?.(field)}
          spec={specs[field]}
          onEdited={() => onEdited?.(field)}
        />
      ))}
    </Grid>
  );
}
