import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { SearchField } from '../../components/fields/SearchField';
import { SizeGrid } from '../../components/jetting/SizeGrid';
import { Button, Caption, Heading, Row, Text } from '../../components/ui';
import { useFeedback } from '../../context/feedback';
import { useLocale } from '../../context/locale';
import { useAppDispatch, useAppSelector } from '../../context/store';
import {
  type BoxedPart,
  CATALOGUE,
  COMMONLY_SOLD_MAIN_JETS,
  LIST_OF,
  type Size,
} from '../../modules/jetting/parts';
import { tickedSizes } from '../../modules/preferences/partsListSizes';
import { enableOnly, replaceSizes, selectParts } from '../../modules/preferences/partsListSlice';
import { matcherFor } from '../../utils/text';
import { RangePicker } from './RangePicker';

const WIDE_CHIPS: Partial<Record<BoxedPart, number>> = { needle: 140, atomiser: 70 };

/** Every size of one part, as a grid to tick. */
export function Checklist({ part }: { part: BoxedPart }): ReactNode {
  const { t } = useLocale();
  const { notify } = useFeedback();
  const dispatch = useAppDispatch();
  const parts = useAppSelector(selectParts);
  const [showsRange, setShowsRange] = useState(false);
  const [query, setQuery] = useState('');

  const all: readonly Size[] = CATALOGUE[LIST_OF[part]];
  const ticked = tickedSizes(parts, part);
  const matches = matcherFor(query);
  const found = all.filter((size) => matches(String(size)));

  function replaceWith(sizes: readonly Size[]): void {
    const undo = dispatch(replaceSizes(part, sizes));
    if (undo)
      notify({
        message: t('parts.replaced'),
        action: { label: t('common.undo'), onPress: () => dispatch(undo) },
      });
  }

  return (
    <>
      <Row spread align="baseline">
        <Heading>{t(`parts.lists.${part}`)}</Heading>
        <Caption role="status">
          {t('parts.tally', { enabled: ticked.length, total: all.length })}
        </Caption>
      </Row>
      {part === 'needle' && (
        <SearchField label={t('parts.search')} query={query} onQuery={setQuery} />
      )}
      {query === '' && (
        <Row wrap gap="xs">
          <Button grow label={t('parts.all')} onPress={() => replaceWith(all)} />
          <Button grow label={t('parts.none')} onPress={() => replaceWith([])} />
          {part === 'mainJet' && (
            <Button
              grow
              label={t('parts.common')}
              onPress={() => replaceWith(COMMONLY_SOLD_MAIN_JETS)}
            />
          )}
          {part !== 'needle' && (
            <Button
              grow
              label={t('parts.range')}
              aria-expanded={showsRange}
              onPress={() => setShowsRange(!showsRange)}
            />
          )}
        </Row>
      )}
      {showsRange && (
        <RangePicker
          part={part}
          onReplace={replaceWith}
          onAdd={(sizes) => dispatch(enableOnly(part, [...ticked, ...sizes]))}
        />
      )}
      <SizeGrid
        label={t(`parts.lists.${part}`)}
        sizes={found}
        ticked={ticked}
        minWidth={WIDE_CHIPS[part]}
        onPress={(size) => dispatch(enableOnly(part, xor(ticked, [size])))}
      />
      {found.length === 0 && (
        <Text tone="muted" centred>
          {t('common.noMatch')}
        </Text>
      )}
    </>
  );
}
