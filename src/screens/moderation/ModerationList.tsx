import {FlashList} from '@shopify/flash-list';
import {Fragment, type ReactElement} from 'react';

import {useScrollContentStyle} from '../../components/Screen';
import {RowSeparator} from '../../components/ThumbnailRow';
import {useRefreshControl} from '../../components/useRefreshControl';

interface ModerationListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onRefresh: () => Promise<unknown>;
  header?: ReactElement;
  footer?: ReactElement | null;
}

interface ItemSeparatorProps {
  leadingItem: unknown;
  trailingItem: unknown;
}

/** A string item is a section heading, which has its own padding. */
function ItemSeparator({leadingItem, trailingItem}: ItemSeparatorProps): ReactElement | null {
  const isBesideHeading = typeof leadingItem === 'string' || typeof trailingItem === 'string';
  return isBesideHeading ? null : <RowSeparator />;
}

/** Each item is keyed, because a recycled one would inherit another's request state. */
export function ModerationList<Item>({
  items,
  getKey,
  renderItem,
  onRefresh,
  header,
  footer,
}: ModerationListProps<Item>): ReactElement {
  const contentStyle = useScrollContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({item}) => <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
    />
  );
}
