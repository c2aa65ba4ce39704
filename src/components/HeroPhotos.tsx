import {type ReactElement, useState} from 'react';

import {CoverArt, type CoverArtProps} from './CoverArt';
import {CoverImage} from './CoverImage';
import {PhotoPager} from './PhotoPager';
import {PhotoViewer} from './PhotoViewer';
import {Touchable} from './Touchable';

interface HeroPhotosProps extends CoverArtProps {
  urls: readonly string[];
  onReport?: (url: string) => void;
}

/** The picture of a `HeroPage`: photos that open in the viewer, or else the cover art. */
export function HeroPhotos({urls, onReport, ...artProps}: HeroPhotosProps): ReactElement {
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  if (urls.length === 0) {
    return <CoverArt isWide {...artProps} />;
  }
  return (
    <>
      <PhotoPager
        urls={urls}
        renderPhoto={({url, index, label}) => (
          <Touchable aria-label={label} onPress={() => setOpenedIndex(index)}>
            <CoverImage isWide {...artProps} url={url} />
          </Touchable>
        )}
      />
      {openedIndex !== null && (
        <PhotoViewer
          urls={urls}
          initialIndex={openedIndex}
          onReport={onReport}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </>
  );
}
