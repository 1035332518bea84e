import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {useTheme} from 'styled-components/native';

import {PageColumn, ReadableWidth} from './Layout';

// Left on, the list would scroll to keep an old row in place as search results change.
const STAY_AT_TOP = {disabled: true};

interface Props<Item> {
  /** Stands above the rows and scrolls with them, so that large text leaves them room. */
  children: ReactNode;
  items: Item[];
  keyOf: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactElement;
}

export function ListPage<Item>({
  children,
  items,
  keyOf,
  renderRow,
}: Props<Item>): ReactElement {
  const {scheme} = useTheme();
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({item}) => <ReadableWidth>{renderRow(item)}</ReadableWidth>}
      ListHeaderComponent={<PageColumn>{children}</PageColumn>}
      maintainVisibleContentPosition={STAY_AT_TOP}
      keyboardShouldPersistTaps="handled"
      indicatorStyle={scheme === 'dark' ? 'white' : 'black'}
      showsVerticalScrollIndicator
      persistentScrollbar
    />
  );
}
