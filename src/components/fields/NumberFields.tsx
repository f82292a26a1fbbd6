import type { ReactNode } from 'react';
import type { NumberSpec } from '../../modules/forms/numberField';
import { keysOf } from '../../utils/keysOf';
import { Column, Grid } from '../ui';
import { NumberField } from './NumberField';

interface Props<Field extends string> {
  /** The part of the surrounding form that holds them, if not its top. */
  section?: string;
  specs: Record<Field, NumberSpec>;
  /** Which fields to show, and on which row. Otherwise all of them, two to a row. */
  rows?: readonly (readonly NoInfer<Field>[])[];
  labelOf: (field: Field) => string;
  hintOf?: (field: Field) => string | undefined;
  onEdited?: (field: Field) => void;
}

/** A field for each spec, with "Next" on the keyboard leading from one to the other. */
export function NumberFields<Field extends string>({
  section,
  specs,
  rows,
  labelOf,
  hintOf,
  onEdited,
}: Props<Field>): ReactNode {
  const layout = rows ?? [keysOf(specs)];
  const nameOf = (field: Field): string => (section ? `${section}.${field}` : field);
  const names = layout.flat().map(nameOf);

  return (
    <Column gap="sm">
      {layout.map((row) => {
        const isNarrow = rows !== undefined && row.length > 2;
        return (
          <Grid key={row[0]} columns={isNarrow ? 3 : 2}>
            {row.map((field) => (
              <NumberField
                key={field}
                name={nameOf(field)}
                next={names[names.indexOf(nameOf(field)) + 1]}
                label={labelOf(field)}
                hint={hintOf?.(field)}
                isNarrow={isNarrow}
                spec={specs[field]}
                onEdited={() => onEdited?.(field)}
              />
            ))}
          </Grid>
        );
      })}
    </Column>
  );
}
