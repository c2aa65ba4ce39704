import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useState} from 'react';

import {QueryView} from '../../components/QueryView';
import {useScrollContentStyle} from '../../components/Screen';
import {Segments} from '../../components/Segments';
import {RowSeparator} from '../../components/ThumbnailRow';
import {useRefreshControl} from '../../components/useRefreshControl';
import {getItemKey, type SavedItem} from '../../features/saves/savedItem';
import {useSavedItems} from '../../features/saves/useSavedItems';
import {SavedEmptyState} from './SavedEmptyState';
import {SavedListItem} from './SavedListItem';

const SEGMENTS = [
  {value: 'venue', label: 'Venues'},
  {value: 'area', label: 'Areas'},
  {value: 'event', label: 'Events'},
] as const;

export function SavedSegments(): ReactElement {
  const [kind, setKind] = useState<SavedItem['kind']>('venue');
  const query = useSavedItems(kind);
  const contentStyle = useScrollContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <>
      <Segments options={SEGMENTS} selectedValue={kind} onSelect={setKind} />
      <QueryView
        query={query}
        empty={{isEmpty: items => items.length === 0, view: <SavedEmptyState kind={kind} />}}>
        {items => (
          <FlashList
            key={kind}
            data={items}
            keyExtractor={getItemKey}
            renderItem={({item}) => <SavedListItem item={item} />}
            ItemSeparatorComponent={RowSeparator}
            maintainVisibleContentPosition={{disabled: true}}
            contentContainerStyle={contentStyle}
            refreshControl={refreshControl}
          />
        )}
      </QueryView>
    </>
  );
}
