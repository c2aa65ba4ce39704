import {FlashList} from '@shopify/flash-list';
import {type ComponentProps, type ReactElement, useState} from 'react';

import type {QueryState} from '../../../api/queryState';
import {BottomBar} from '../../../components/BottomBar';
import {Button, type ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {QueryView} from '../../../components/QueryView';
import {Screen, useScrollContentStyle} from '../../../components/Screen';
import {StackHeader} from '../../../components/StackHeader';
import {RowSeparator} from '../../../components/ThumbnailRow';
import {useRefreshControl} from '../../../components/useRefreshControl';
import {ActionSheet, type ActionSheetProps} from './ActionSheet';

export type ItemMenu = Omit<ActionSheetProps, 'onClose'>;

interface ItemListScreenProps<Data, Item> {
  title: string;
  query: QueryState<Data>;
  listItems: (data: Data) => Item[];
  emptyState: ComponentProps<typeof EmptyState>;
  addAction?: Pick<ButtonProps, 'label' | 'onPress'>;
  getMenu?: (item: Item) => ItemMenu;
  renderItem: (item: Item, menuButton: ReactElement | undefined) => ReactElement;
}

/** An editor's list, with a button that adds an item and a menu of actions for each. */
export function ItemListScreen<Data, Item extends {id: string}>({
  title,
  query,
  listItems,
  emptyState,
  addAction,
  getMenu,
  renderItem,
}: ItemListScreenProps<Data, Item>): ReactElement {
  const contentStyle = useScrollContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const [openMenu, setOpenMenu] = useState<ItemMenu | null>(null);
  const addButton = addAction && <Button icon="plus" {...addAction} />;

  function renderMenuButton(menu: ItemMenu): ReactElement {
    return (
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        accessibilityLabel={`Options for ${menu.title}`}
        onPress={() => setOpenMenu(menu)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={title} />
      <QueryView
        query={query}
        empty={{
          isEmpty: data => listItems(data).length === 0,
          view: <EmptyState {...emptyState}>{emptyState.children ?? addButton}</EmptyState>,
        }}>
        {data => (
          <>
            <FlashList
              data={listItems(data)}
              keyExtractor={item => item.id}
              renderItem={({item}) => renderItem(item, getMenu && renderMenuButton(getMenu(item)))}
              ItemSeparatorComponent={RowSeparator}
              contentContainerStyle={contentStyle}
              // The default would scroll a new first item out of view.
              maintainVisibleContentPosition={{disabled: true}}
              refreshControl={refreshControl}
            />
            {addButton && <BottomBar>{addButton}</BottomBar>}
            {openMenu && <ActionSheet {...openMenu} onClose={() => setOpenMenu(null)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
